import { DAY, HOUR } from '@greenstoop/core/durations.js';
import { LOW_PRICE_SHARE } from '@greenstoop/core/quote-comparison.js';
import {
  percentOffForHours,
  percentWorthOfStars,
  RANKING,
  SHORTFALLS,
  shrunkRating,
} from '@greenstoop/core/ranking.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Inset } from '../terms/Inset';
import { SHORTFALL_ICONS } from '../terms/Shortfalls';
import {
  Beside,
  Card,
  Column,
  Divider,
  Fact,
  Header,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../ui';

const SPANS = [2 * HOUR, DAY, 3 * DAY];
const SAMPLE_RATINGS = [
  { ratingAvg: 4.7, reviewCount: 100 },
  { ratingAvg: 5, reviewCount: 1 },
  { ratingAvg: 0, reviewCount: 0 },
];
const PROMISES = {
  unpaid: 'cash-off',
  earned: 'account-check-outline',
  independent: 'scale-balance',
  order: 'timer-off-outline',
  sealed: 'eye-off-outline',
};

// `examples` are [situation, what it is worth] pairs.
function Factor({ icon, tone, title, text, examples = [], children }) {
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} size={40} />
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
      </Row>
      <Text color="muted">{text}</Text>
      {children}
      {examples.length > 0 && <Divider />}
      {examples.length > 0 && (
        <Column gap="sm">
          {examples.map(([situation, worth]) => (
            <Beside key={situation} gap="xxs" justify="space-between">
              <Text variant="small">{situation}</Text>
              <Text variant="label" color={tone}>
                {worth}
              </Text>
            </Beside>
          ))}
        </Column>
      )}
    </Card>
  );
}

export default function RankingScreen() {
  const { t } = useTranslation();
  const format = useFormat();

  const windowExamples = SPANS.map((ms) => [
    t('quotes.ranking.outside', { span: format.duration(ms) }),
    t('quotes.ranking.needsOff', { percent: Math.round(percentOffForHours(ms / HOUR)) }),
  ]);
  const ratingExamples = SAMPLE_RATINGS.map((rating) => [
    rating.reviewCount
      ? t('quotes.ranking.rated', {
          stars: format.rating(rating.ratingAvg),
          reviews: t('quotes.reviews', { count: rating.reviewCount }),
        })
      : t('quotes.ranking.newcomer'),
    t('quotes.ranking.countsAs', { stars: format.rating(shrunkRating(rating)) }),
  ]);

  return (
    <Screen header={<Header title={t('quotes.ranking.title')} subtitle={t('quotes.ranking.subtitle')} />}>
      <Factor
        icon="format-list-checks"
        tone="lime"
        title={t('quotes.ranking.groups')}
        text={t('quotes.ranking.groupsHint')}
      >
        <Inset tone="warning">
          {SHORTFALLS.map((name) => (
            <Fact
              key={name}
              color="warning"
              icon={SHORTFALL_ICONS[name]}
              text={t(`quotes.ranking.shortfalls.${name}`, {
                stars: RANKING.poorStars,
                customers: RANKING.customersToJudge,
              })}
            />
          ))}
        </Inset>
        <Text color="muted">{t('quotes.ranking.withinGroups')}</Text>
      </Factor>
      <Factor
        icon="tag-outline"
        tone="brand"
        title={t('quotes.ranking.price')}
        text={t('quotes.ranking.priceHint', { percent: Math.round(LOW_PRICE_SHARE * 100) })}
      />
      <Factor
        icon="clock-outline"
        tone="info"
        title={t('quotes.ranking.window')}
        text={t('quotes.ranking.windowHint')}
        examples={windowExamples}
      />
      <Factor
        icon="star-outline"
        tone="warning"
        title={t('quotes.ranking.rating')}
        text={t('quotes.ranking.ratingHint', {
          percent: Math.round(percentWorthOfStars(0.5)),
          reviews: RANKING.priorReviews,
          stars: RANKING.priorStars,
        })}
        examples={ratingExamples}
      />
      <Section title={t('quotes.ranking.promises')}>
        <RowGroup>
          {Object.entries(PROMISES).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`quotes.ranking.${name}`)}
              subtitle={t(`quotes.ranking.${name}Hint`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
