import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { walletRecord } from '../../services/api/wallet';
import { refreshData } from '../../services/cache';
import { SignOutButton } from '../account/SignOutButton';
import { VettingNotice } from '../account/VettingNotice';
import { HelpButton } from '../help/HelpButton';
import { Button, Header, ListRow, RowGroup, Screen, Section } from '../ui';
import { PayoutAccountRow } from '../wallet/PayoutAccountRow';
import { Preferences } from './Preferences';
import { ProfileCard } from './ProfileCard';

const isResident = ({ role }) => role === 'resident';

const placesOf = ({ id }) => [
  { path: '/rewards', title: 'rewards.title', icon: 'gift-outline', tone: 'warning', isFor: isResident },
  {
    path: '/vouchers',
    title: 'rewards.vouchers.title',
    icon: 'ticket-confirmation-outline',
    tone: 'lime',
    isFor: isResident,
  },
  { path: '/impact', title: 'impact.title', icon: 'leaf', isFor: isResident },
  {
    path: '/challenges',
    title: 'challenges.title',
    icon: 'trophy-outline',
    tone: 'warning',
    isFor: isResident,
  },
  {
    path: `/providers/${id}`,
    title: 'reputation.own.title',
    icon: 'account-star-outline',
    isFor: ({ role, status }) => role === 'provider' && status === 'active',
  },
  {
    path: '/feed',
    title: 'feed.title',
    icon: 'account-group-outline',
    tone: 'info',
    isFor: ({ status }) => status === 'active',
  },
  {
    path: '/ranking',
    title: 'profile.menu.ranking',
    icon: 'scale-balance',
    tone: 'neutral',
    isFor: ({ role }) => role !== 'collector',
  },
];

const SETTINGS = [
  { path: '/addresses', title: 'addresses.title', icon: 'map-marker-outline', isFor: isResident },
  {
    path: '/settings/work-area',
    title: 'profile.menu.workArea',
    icon: 'map-marker-radius-outline',
    isFor: ({ profile }) => profile,
  },
  {
    path: '/settings/notices',
    title: 'inbox.choices.title',
    icon: 'bell-outline',
    tone: 'warning',
  },
  { path: '/settings/sign-in', title: 'profile.signIn.title', icon: 'shield-key-outline', tone: 'info' },
];

function Menu({ links, children }) {
  const { t } = useTranslation();
  const user = useUser();
  const shown = links.filter(({ isFor }) => !isFor || isFor(user));
  if (shown.length === 0) return null;
  return (
    <RowGroup>
      {shown.map(({ path, title, icon, tone }) => (
        <ListRow key={path} icon={icon} tone={tone} title={t(title)} onPress={() => router.push(path)} />
      ))}
      {children}
    </RowGroup>
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const wallet = useRecord(walletRecord).data;

  return (
    <Screen overlap header={<Header title={t('common.tabs.profile')} />} onRefresh={refreshData}>
      <ProfileCard wallet={wallet} />
      <VettingNotice hasHelp={false} />
      <Menu links={placesOf(user)} />
      <Section title={t('profile.menu.settings')}>
        <Menu links={SETTINGS}>
          <PayoutAccountRow account={wallet?.payoutAccount} />
        </Menu>
        <Preferences />
      </Section>
      <HelpButton variant="outline" />
      <SignOutButton />
      <Button
        title={t('profile.deletion.title')}
        variant="dangerPlain"
        onPress={() => router.push('/settings/deletion')}
      />
    </Screen>
  );
}
