import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { ROLE_LOOKS } from '../account/roleLooks';
import { SignOutButton } from '../account/SignOutButton';
import { VettingNotice } from '../account/VettingNotice';
import { Avatar, Card, Column, Header, ListRow, Pill, Row, RowGroup, Screen, Text } from '../ui';
import { Preferences } from './Preferences';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { name, avatarUrl, email, phone, role } = useUser();

  return (
    <Screen overlap header={<Header title={t('common.tabs.profile')} />}>
      <Card>
        <Row gap="lg">
          <Avatar name={name} url={avatarUrl} size={68} />
          <Column gap="xs" grow>
            <Text variant="heading">{name}</Text>
            <Text variant="small" color="muted">
              {email ?? phone}
            </Text>
            <Row>
              <Pill {...ROLE_LOOKS[role]} text={t(`common.roles.${role}`)} />
            </Row>
          </Column>
        </Row>
      </Card>
      <VettingNotice />
      {role === 'resident' && (
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            title={t('addresses.title')}
            onPress={() => router.push('/addresses')}
          />
        </RowGroup>
      )}
      <Preferences />
      <SignOutButton />
    </Screen>
  );
}
