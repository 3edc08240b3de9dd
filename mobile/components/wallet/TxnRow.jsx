import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space } from '../../styles/theme';
import { dotted } from '../../utils/format';
import { Card, Column, ListRow, Pill, Text } from '../ui';

const ICONS = {
  points_earned: 'recycle',
  points_redeemed_cash: 'bank-transfer-out',
  points_offer: 'ticket-percent-outline',
  points_donated: 'hand-heart-outline',
  collector_fee: 'truck-outline',
  service_payment: 'toolbox-outline',
  service_earning: 'toolbox-outline',
  withdrawal: 'bank-transfer-out',
  refund: 'cash-refund',
};
const FOLDERS = { booking: 'bookings', request: 'requests', voucher: 'vouchers', charity: 'charities' };
const STATUS_TONES = { pending: 'warning', failed: 'danger' };

function nameOf({ kind, name, title, category, kg, materialCodes }, t, format) {
  if (kind === 'pickup') return [format.kg(kg), materialCodes.map(format.material).join(t('wallet.comma'))];
  return [category ? format.category(category) : title, name];
}

function pathOf({ kind, id }, type) {
  if (kind === 'pickup') return `/${type === 'collector_fee' ? 'job' : 'pickups'}/${id}`;
  return `/${FOLDERS[kind]}/${id}`;
}

export const TxnRow = memo(function TxnRow({
  txn: { type, points, amountMinor, status, isCorrection, subject, createdAt },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isIncoming = (points || amountMinor) > 0;
  const isCramped = useIsCramped();
  const hasFailed = status === 'failed';
  const correction = subject === null ? 'adjustment' : 'correction';
  const about = subject && dotted(...nameOf(subject, t, format));

  const figures = (
    <Column gap="xxs" align={isCramped ? 'flex-start' : 'flex-end'}>
      <Text
        variant="strong"
        color={hasFailed ? 'muted' : isIncoming ? 'brand' : 'text'}
        style={hasFailed && styles.struck}
      >
        {points ? format.points(points, { signed: true }) : format.money(amountMinor, { signed: true })}
      </Text>
      {status !== 'done' && <Pill tone={STATUS_TONES[status]} text={t(`wallet.statuses.${status}`)} />}
    </Column>
  );

  return (
    <Card
      accessible
      gap="none"
      onPress={subject && (() => router.push(pathOf(subject, type)))}
      style={[styles.card, isCramped && styles.stacked]}
    >
      <ListRow
        icon={ICONS[type]}
        tone={isIncoming ? 'brand' : 'neutral'}
        title={t(`wallet.types.${isCorrection ? correction : type}`, { amount: format.money(amountMinor) })}
        subtitle={[about, format.dateTime(createdAt)].filter(Boolean).join('\n')}
        end={!isCramped && figures}
      />
      {isCramped && figures}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.xxs },
  stacked: { paddingBottom: space.md },
  struck: { textDecorationLine: 'line-through' },
});
