import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { impactRecord } from '../../services/api/impact';
import { ROLE_LOOKS } from '../account/roleLooks';
import { Avatar, Card, Column, Divider, Icon, Pill, Row, Stat, Text, Touchable } from '../ui';

const UNKNOWN = '–';

function ResidentStats({ wallet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const impact = useRecord(impactRecord).data;
  return (
    <>
      <Stat
        icon="recycle"
        label={t('impact.pickups')}
        value={impact ? format.number(impact.pickups) : UNKNOWN}
      />
      <Stat
        icon="star-four-points-outline"
        tone="warning"
        label={t('profile.stats.points')}
        value={wallet ? format.number(wallet.pointsBalance) : UNKNOWN}
      />
      <Stat
        icon="leaf"
        tone="lime"
        label={t('impact.co2')}
        value={impact ? format.kg(impact.co2Kg, impact.co2Kg < 100 ? 1 : 0) : UNKNOWN}
      />
    </>
  );
}

function WorkerStats({ wallet, profile: { ratingAvg, reviewCount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Stat
        icon="wallet-outline"
        label={t('profile.stats.balance')}
        value={wallet ? format.money(wallet.cashBalanceMinor) : UNKNOWN}
      />
      <Stat
        icon="star-outline"
        tone="warning"
        label={t('profile.stats.rating')}
        value={reviewCount ? ratingAvg.toFixed(1) : UNKNOWN}
      />
      <Stat
        icon="comment-text-outline"
        tone="info"
        label={t('profile.stats.reviews')}
        value={format.number(reviewCount)}
      />
    </>
  );
}

export function ProfileCard({ wallet }) {
  const { t } = useTranslation();
  const { name, avatarUrl, email, phone, role, profile } = useUser();
  return (
    <Card gap="lg">
      <Touchable label={t('profile.edit.open', { name })} onPress={() => router.push('/settings/profile')}>
        <Row>
          <Avatar name={name} url={avatarUrl} size={64} />
          <Column gap="xs" grow>
            <Row gap="sm" justify="space-between">
              <Text variant="heading">{name}</Text>
              <Icon name="pencil-outline" color="primary" />
            </Row>
            <Text variant="small" color="muted" style={{ writingDirection: 'ltr' }}>
              {email ?? phone}
            </Text>
            <Row>
              <Pill {...ROLE_LOOKS[role]} text={t(`common.roles.${role}`)} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      <Divider />
      <Row gap="sm" align="flex-start">
        {profile ? <WorkerStats wallet={wallet} profile={profile} /> : <ResidentStats wallet={wallet} />}
      </Row>
    </Card>
  );
}
