import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { usePagedList, useRecord } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { providerRecord, reviewList } from '../../services/api/comparison';
import {
  Avatar,
  Beside,
  Callout,
  Card,
  Column,
  Divider,
  Fact,
  Header,
  ListRow,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  Section,
  Stars,
  Stat,
  Text,
  ValueRow,
} from '../ui';
import { Verified } from '../quotes/ProviderLine';

const RECORD = ['jobsDone', 'cancellations', 'noShows'];

function Histogram({ provider: { ratingAvg, reviewCount, histogram } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Beside gap="xl">
        <Column gap="none" align="center">
          <Text variant="figure">{format.rating(ratingAvg)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="small" color="muted">
            {t('quotes.reviews', { count: reviewCount })}
          </Text>
        </Column>
        <Column gap="xxs" grow>
          {histogram.map(({ stars, count }) => (
            <Row key={stars} gap="sm">
              <Text variant="caption" style={styles.stars}>
                {stars}
              </Text>
              <Column grow>
                <ProgressBar
                  color="star"
                  value={count / reviewCount}
                  label={t('common.stars.count', { count: stars })}
                />
              </Column>
              <Text variant="caption" color="muted" align="end" style={styles.count}>
                {count}
              </Text>
            </Row>
          ))}
        </Column>
      </Beside>
    </Card>
  );
}

function Record({ provider }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = RECORD.map((name) => ({
    value: format.number(provider[name]),
    label: t(`reputation.${name}`),
  }));
  if (useIsCramped()) return figures.map((figure) => <ValueRow key={figure.label} {...figure} />);
  return (
    <Row gap="none" align="flex-start">
      {figures.map((figure) => (
        <Stat key={figure.label} {...figure} />
      ))}
    </Row>
  );
}

function Overview({ provider }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {!provider.isActive && <Callout tone="warning" text={t('reputation.inactive')} />}
      <Card gap="sm">
        <ListRow
          flush
          variant="heading"
          start={<Avatar name={provider.name} url={provider.avatarUrl} size={56} />}
          title={provider.name}
          subtitle={t('reputation.since', { date: format.date(provider.joinedAt) })}
        />
        <Verified checkedAt={provider.backgroundCheckedAt} color="brand" />
        <Fact icon="toolbox-outline" text={provider.categories.map(format.category).join(' · ')} />
        <Divider />
        <Record provider={provider} />
      </Card>
      <Section title={t('reputation.reviews')} hint={t('reputation.paidOnly')}>
        {provider.reviewCount > 0 && <Histogram provider={provider} />}
      </Section>
    </>
  );
}

function Review({ review }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="sm" role="article">
      <Beside gap="sm" align="flex-start">
        <Column gap="none" grow>
          <Text variant="strong">{review.authorName ?? t('bookings.formerUser')}</Text>
          <Text variant="small" color="muted">
            {`${format.category(review.category)} · ${format.date(review.createdAt)}`}
          </Text>
        </Column>
        <Stars value={review.stars} />
      </Beside>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}

export default function ProviderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { data: provider } = useRecord(providerRecord(id));
  const reviews = usePagedList(reviewList(id));

  return (
    <Screen scroll={false} header={<Header title={t('common.roles.provider')} />}>
      <PagedList
        query={reviews}
        header={provider && <Overview provider={provider} />}
        renderItem={(review) => <Review review={review} />}
        empty={{
          icon: 'sprout',
          tone: 'info',
          title: t('reputation.none'),
          hint: t('reputation.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ stars: { minWidth: 10 }, count: { minWidth: 22 } });
