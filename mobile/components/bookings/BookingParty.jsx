import { isJobDone } from '@greenstoop/core/booking-states.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { dial, openDirections } from '../../services/reach';
import { space } from '../../styles/theme';
import { accessNotes } from '../addresses/addressText';
import { ThreadButton } from '../messages/ThreadButton';
import { Avatar, Beside, Button, Column, Fact, ListRow, RowGroup } from '../ui';

const PADDED = { paddingVertical: space.md };
const WAY = { variant: 'tinted', small: true, grow: true };

const askAgain = ({ category, provider }) =>
  router.push({
    pathname: '/book-service',
    params: { category, providerId: provider.id, providerName: provider.name },
  });

// The other side of a booking, and the ways to reach them.
export function BookingParty({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { provider, resident, address, requestId } = booking;
  const isResident = useUser().role === 'resident';
  const { name, phone, avatarUrl, ratingAvg, reviewCount } = isResident ? provider : resident;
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
        <Column gap="sm" style={PADDED}>
          <Fact icon="map-marker-outline" color="text" variant="body" text={address.line} selectable />
          {access ? <Fact icon="door" text={access} /> : null}
          {!isResident && (
            <Button
              title={t('bookings.party.navigate')}
              icon="navigation-variant-outline"
              variant="tinted"
              small
              onPress={() => openDirections(address)}
            />
          )}
        </Column>
      )}
      {name && (
        <Column style={PADDED}>
          <Beside gap="sm">
            <ThreadButton
              {...WAY}
              requestId={requestId}
              providerId={provider.id}
              title={t('bookings.party.messages')}
            />
            {phone && (
              <Button
                {...WAY}
                title={t('bookings.party.call')}
                icon="phone-outline"
                onPress={() => dial(phone)}
              />
            )}
            {isResident && provider.isActive && isJobDone(booking) && (
              <Button {...WAY} title={t('bookings.party.askAgain')} onPress={() => askAgain(booking)} />
            )}
          </Beside>
        </Column>
      )}
    </RowGroup>
  );
}
