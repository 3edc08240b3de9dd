import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { rateCollector } from '../../services/api/pickups';
import { ThreadButton } from '../messages/ThreadButton';
import { Avatar, Button, Card, Column, Divider, Icon, Row, StarPicker, Stars, Text } from '../ui';

// A rating cannot be changed, so a tap on a star only chooses it.
function Rating({ pickup }) {
  const { t } = useTranslation();
  const [stars, setStars] = useState(0);
  const rate = useAction(() => rateCollector(pickup.id, { stars }), { success: t('pickup.rating.thanks') });

  if (pickup.stars) {
    return (
      <Row justify="space-between" wrap>
        <Text color="muted">{t('pickup.rating.yours')}</Text>
        <Stars value={pickup.stars} size={20} />
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Text variant="strong" align="center">
        {t('pickup.rating.question')}
      </Text>
      <StarPicker label={t('pickup.rating.question')} value={stars} onChange={setStars} />
      {stars > 0 && (
        <Button title={t('pickup.rating.send')} small busy={rate.isBusy} needsNetwork onPress={rate.run} />
      )}
    </Column>
  );
}

export function CollectorCard({ pickup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, avatarUrl, ratingAvg, reviewCount } = pickup.collector;

  return (
    <Card>
      <Row>
        <Avatar name={name} url={avatarUrl} size={52} />
        <Column gap="none" grow>
          <Text variant="small" color="muted">
            {t('pickup.yourCollector')}
          </Text>
          <Text variant="strong">{name}</Text>
          <Row gap="xs" accessible>
            <Icon
              name={reviewCount ? 'star' : 'star-outline'}
              color={reviewCount ? 'star' : 'muted'}
              size={16}
            />
            <Text variant="small" color="muted">
              {reviewCount
                ? `${format.rating(ratingAvg)} · ${t('pickup.rating.count', { count: reviewCount })}`
                : t('pickup.rating.none')}
            </Text>
          </Row>
        </Column>
        <ThreadButton pickupId={pickup.id} name={name} />
      </Row>
      {pickup.status === 'completed' && (
        <>
          <Divider />
          <Rating pickup={pickup} />
        </>
      )}
    </Card>
  );
}
