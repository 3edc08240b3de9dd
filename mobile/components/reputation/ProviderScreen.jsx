import { limits } from '@greenstoop/core/limits.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useUser } from '../../context/AppContext';
import { usePagedList, useRecord } from '../../hooks/useData';
import { useIsCramped } from '../../hooks/useIsCramped';
import { providerRecord, reviewList, saveIntroduction } from '../../services/api/reviews';
import {
  Avatar,
  Beside,
  Button,
  Callout,
  Card,
  Column,
  Divider,
  Fact,
  FoldedText,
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
import { ReviewReply } from './ReviewReply';
import { WordsSheet } from './WordsSheet';

const RECORD = ['jobsDone', 'cancellations', 'noShows'];

function Histogram({ provider: { ratingAvg, reviewCount, customerCount, histogram } }) {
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
      <Fact icon="account-multiple-outline" text={t('reputation.customers', { count: customerCount })} />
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

function IntroductionButton({ provider: { id, introduction } }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        title={t(introduction ? 'reputation.introduction.edit' : 'reputation.introduction.add')}
        icon="pencil-outline"
        variant="tinted"
        small
        onPress={() => setOpen(true)}
      />
      <WordsSheet
        name="introduction"
        draftId={id}
        saved={introduction ?? ''}
        maxLength={limits.note}
        write={saveIntroduction}
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function Overview({ provider, isOwn }) {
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
        {provider.introduction ? <FoldedText>{provider.introduction}</FoldedText> : null}
        {isOwn && <IntroductionButton provider={provider} />}
        <Verified checkedAt={provider.backgroundCheckedAt} color="brand" />
        <Fact icon="toolbox-outline" text={provider.categories.map(format.category).join(' · ')} />
        {provider.fixedJobs > 0 && (
          <Fact
            icon="tag-check-outline"
            text={t('reputation.pricesKept', { kept: provider.fixedJobsKept, all: provider.fixedJobs })}
          />
        )}
        <Divider />
        <Record provider={provider} />
      </Card>
      <Section title={t('reputation.reviews')} hint={t('reputation.paidOnly')}>
        {provider.reviewCount > 0 && <Histogram provider={provider} />}
      </Section>
    </>
  );
}

function Review({ review, isOwn }) {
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
      {review.text ? <FoldedText>{review.text}</FoldedText> : null}
      <ReviewReply review={review} isOwn={isOwn} />
    </Card>
  );
}

export default function ProviderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { data: provider } = useRecord(providerRecord(id));
  const reviews = usePagedList(reviewList(id));
  const isOwn = useUser().id === id;

  return (
    <Screen
      scroll={false}
      header={<Header title={t(isOwn ? 'reputation.own.title' : 'common.roles.provider')} />}
    >
      <PagedList
        query={reviews}
        header={provider && <Overview provider={provider} isOwn={isOwn} />}
        renderItem={(review) => <Review review={review} isOwn={isOwn} />}
        empty={{
          icon: 'sprout',
          tone: 'info',
          title: t('reputation.none'),
          hint: t(isOwn ? 'reputation.own.noneHint' : 'reputation.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ stars: { minWidth: 10 }, count: { minWidth: 22 } });
