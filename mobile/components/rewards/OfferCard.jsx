import { LOW_STOCK, offerProblem } from '@greenstoop/core/rewards.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Beside, Button, Card, Column, ListRow, Pill, Row, Text } from '../ui';

export const OfferTitle = ({ offer, tone = 'lime' }) => (
  <ListRow flush icon="ticket-percent-outline" tone={tone} title={offer.title} subtitle={offer.partnerName} />
);

export function OfferCard({ offer, wallet, onRedeem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const problem = offerProblem(offer, wallet.pointsBalance, format.today());
  const isGone = problem && problem !== 'insufficient_points';

  return (
    <Card>
      <OfferTitle offer={offer} tone={isGone ? 'neutral' : 'lime'} />
      <Row gap="sm" wrap>
        {isGone ? (
          <Pill tone="danger" text={t(`rewards.offers.${problem}`)} />
        ) : (
          <Pill
            icon="calendar-outline"
            text={t('rewards.offers.until', { date: format.date(offer.expiresAt) })}
          />
        )}
        {!isGone && offer.stock <= LOW_STOCK && (
          <Pill tone="warning" text={t('rewards.offers.left', { stock: offer.stock })} />
        )}
      </Row>
      <Beside gap="sm">
        <Column gap="none" grow>
          <Text variant="heading" color={problem ? 'muted' : 'primary'}>
            {format.points(offer.pointsCost)}
          </Text>
          {problem && !isGone && (
            <Text variant="small" color="muted">
              {t('rewards.toGo', { points: format.points(offer.pointsCost - wallet.pointsBalance) })}
            </Text>
          )}
        </Column>
        <Button
          small
          title={t('rewards.offers.redeem')}
          label={t('rewards.offers.redeemNamed', { title: offer.title })}
          disabled={Boolean(problem) || wallet.isUnderReview}
          needsNetwork
          onPress={() => onRedeem(offer)}
        />
      </Beside>
    </Card>
  );
}
