import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { homeRecord } from '../../services/api/home';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { Afterwards, Card, Header, ListRow, RecordScreen, Row, RowGroup, Section, Stat } from '../ui';
import { Balance } from './Balance';
import { HomePickups } from './HomePickups';
import { OpenServices, ServiceCategories } from './HomeServices';

const goTo = (path) => () => router.push(path);

function Impact({ impact: { co2Kg, kg, pickups } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rounded = (weight) => format.kg(weight, weight < 100 ? 1 : 0);
  return (
    <Section
      title={t('home.impact')}
      action={{ title: t('common.details'), label: t('home.impactDetails'), onPress: goTo('/impact') }}
    >
      <Card onPress={goTo('/impact')}>
        <Row gap="xs" align="flex-start">
          <Stat icon="leaf" tone="brand" value={rounded(co2Kg)} label={t('home.co2')} />
          <Stat icon="recycle" tone="info" value={rounded(kg)} label={t('home.diverted')} />
          <Stat
            icon="truck-outline"
            tone="lime"
            value={format.number(pickups)}
            label={t('home.activity.pickups')}
          />
        </Row>
      </Card>
    </Section>
  );
}

function Community({ challenges }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('home.challenges')}
      action={{ title: t('common.seeAll'), label: t('home.allChallenges'), onPress: goTo('/challenges') }}
    >
      {challenges.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          tone="lime"
          title={t('home.feed')}
          subtitle={t('home.feedHint')}
          onPress={goTo('/feed')}
        />
      </RowGroup>
    </Section>
  );
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const [firstName] = useUser().name.split(/\s/);
  const query = useRecord(homeRecord);

  return (
    <RecordScreen
      query={query}
      overlap={!query.isError || Boolean(query.data)}
      header={
        <Header title={t('home.greeting', { name: firstName })}>
          <Balance home={query.data} />
        </Header>
      }
    >
      {(home) => (
        <>
          <HomePickups next={home.nextPickup} last={home.lastPickup} />
          <OpenServices requests={home.requests} bookings={home.bookings} />
          <Impact impact={home.impact} />
          <Afterwards>
            <ServiceCategories />
            <Community challenges={home.challenges} />
          </Afterwards>
        </>
      )}
    </RecordScreen>
  );
}
