import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { dial, openDirections } from '../../services/reach';
import { space } from '../../styles/theme';
import { accessNotes } from '../addresses/addressText';
import { Avatar, Beside, Button, Column, Fact, ListRow, RowGroup } from '../ui';

const PADDED = { paddingVertical: space.md };

// The other side of a booking, and while the visit lasts the ways to reach them.
export function BookingParty({ booking: { provider, resident, address } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isResident = useUser().role === 'resident';
  const { name, phone, avatarUrl, ratingAvg, reviewCount } = isResident ? provider : resident;
  const canNavigate = !isResident && Boolean(address);
  const access = address && accessNotes(address, t);
  const standing = reviewCount
    ? t('bookings.party.rated', { rating: format.rating(ratingAvg), count: reviewCount })
    : t('bookings.party.new');

  return (
    <RowGroup>
      <ListRow
        start={<Avatar name={name} url={avatarUrl} size={40} />}
        title={name ?? t('bookings.formerUser')}
        subtitle={isResident ? standing : t('bookings.party.customer')}
        onPress={isResident && name ? () => router.push(`/providers/${provider.id}`) : undefined}
      />
      {address?.line && (
        <Column gap="xs" style={PADDED}>
          <Fact icon="map-marker-outline" color="text" variant="body" text={address.line} selectable />
          {access ? <Fact icon="door" text={access} /> : null}
        </Column>
      )}
      {(phone || canNavigate) && (
        <Column style={PADDED}>
          <Beside gap="sm">
            {canNavigate && (
              <Button
                title={t('bookings.party.navigate')}
                icon="navigation-variant-outline"
                variant="tinted"
                small
                grow
                onPress={() => openDirections(address)}
              />
            )}
            {phone && (
              <Button
                title={t('bookings.party.call')}
                icon="phone-outline"
                variant="tinted"
                small
                grow
                onPress={() => dial(phone)}
              />
            )}
          </Beside>
        </Column>
      )}
    </RowGroup>
  );
}
