import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { impactRecord } from '../../services/api/impact';
import { ROLE_LOOKS } from '../account/roleLooks';
import { Avatar, Beside, Card, Column, Divider, Icon, Pill, Row, Text, Touchable } from '../ui';
import { Figures } from '../wallet/Figures';

const UNKNOWN = '–';

function ResidentFigures({ wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const impact = useRecord(impactRecord).data;
  const pickups = impact ? format.number(impact.pickups) : UNKNOWN;
  const points = wallet ? format.number(wallet.pointsBalance) : UNKNOWN;
  const co2 = impact ? format.kg(impact.co2Kg, impact.co2Kg < 100 ? 1 : 0) : UNKNOWN;
  return (
    <Figures
      items={[
        { icon: 'recycle', label: t('impact.pickups'), value: pickups },
        {
          icon: 'star-four-points-outline',
          tone: 'warning',
          label: t('profile.stats.points'),
          value: points,
        },
        { icon: 'leaf', tone: 'lime', label: t('impact.co2'), value: co2 },
      ]}
    />
  );
}

function WorkerFigures({ wallet, profile: { ratingAvg, reviewCount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = wallet ? format.money(wallet.cashBalanceMinor) : UNKNOWN;
  const rating = reviewCount ? format.rating(ratingAvg) : UNKNOWN;
  const reviews = format.number(reviewCount);
  return (
    <Figures
      items={[
        { icon: 'wallet-outline', label: t('profile.stats.balance'), value: balance },
        { icon: 'star-outline', tone: 'warning', label: t('profile.stats.rating'), value: rating },
        { icon: 'comment-text-outline', tone: 'info', label: t('profile.stats.reviews'), value: reviews },
      ]}
    />
  );
}

export function ProfileCard({ wallet }) {
  const { t } = useTranslation();
  const { name, avatarUrl, email, phone, role, profile } = useUser();
  return (
    <Card gap="lg">
      <Touchable label={t('profile.edit.open', { name })} onPress={() => router.push('/settings/profile')}>
        <Beside>
          <Avatar name={name} url={avatarUrl} size={64} />
          <Column gap="xs" grow>
            <Row gap="sm">
              <Text variant="heading" grow numberOfLines={3}>
                {name}
              </Text>
              <Icon name="pencil-outline" color="primary" />
            </Row>
            <Text variant="small" color="muted" style={{ writingDirection: 'ltr' }}>
              {email ?? phone}
            </Text>
            <Row>
              <Pill {...ROLE_LOOKS[role]} text={t(`common.roles.${role}`)} />
            </Row>
          </Column>
        </Beside>
      </Touchable>
      <Divider />
      {profile ? <WorkerFigures wallet={wallet} profile={profile} /> : <ResidentFigures wallet={wallet} />}
    </Card>
  );
}
