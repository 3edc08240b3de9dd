import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { usePagedList, useRecord } from '../../hooks/useData';
import { providerRecord, reviewList } from '../../services/api/comparison';
import {
  Avatar,
  Callout,
  Card,
  Column,
  Fact,
  Header,
  HeaderPanel,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  Section,
  Stars,
  Stat,
  Text,
} from '../ui';
import { Verified } from './ProviderLine';

const RECORD = ['jobsDone', 'cancellations', 'noShows'];

function Histogram({ provider: { ratingAvg, reviewCount, histogram } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="xl">
        <Column gap="none" align="center">
          <Text variant="figure">{ratingAvg.toFixed(1)}</Text>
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
      </Row>
    </Card>
  );
}

function Overview({ provider }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {!provider.isActive && <Callout tone="warning" text={t('quotes.provider.inactive')} />}
      <Card gap="sm">
        <Row>
          <Avatar name={provider.name} url={provider.avatarUrl} size={56} />
          <Column gap="none" grow>
            <Text variant="strong">{provider.name}</Text>
            <Text variant="small" color="muted">
              {t('quotes.provider.since', { date: format.date(provider.joinedAt) })}
            </Text>
          </Column>
        </Row>
        <Verified checkedAt={provider.backgroundCheckedAt} color="brand" />
        <Fact icon="toolbox-outline" text={provider.categories.map(format.category).join(' · ')} />
      </Card>
      <Section title={t('quotes.provider.reviews')} hint={t('quotes.provider.paidOnly')}>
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
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="strong">{review.authorName ?? t('services.formerUser')}</Text>
          <Text variant="small" color="muted">
            {`${format.category(review.category)} · ${format.date(review.createdAt)}`}
          </Text>
        </Column>
        <Stars value={review.stars} />
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}

export default function ProviderScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const { data: provider } = useRecord(providerRecord(id));
  const reviews = usePagedList(reviewList(id));

  const header = (
    <Header title={provider?.name ?? t('common.roles.provider')}>
      <HeaderPanel>
        {RECORD.map((name) => (
          <Stat
            key={name}
            onHeader
            value={provider ? format.number(provider[name]) : '–'}
            label={t(`quotes.provider.${name}`)}
          />
        ))}
      </HeaderPanel>
    </Header>
  );

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={reviews}
        header={provider && <Overview provider={provider} />}
        renderItem={(review) => <Review review={review} />}
        empty={{
          icon: 'sprout',
          tone: 'info',
          title: t('quotes.provider.none'),
          hint: t('quotes.provider.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ stars: { minWidth: 10 }, count: { minWidth: 22 } });
