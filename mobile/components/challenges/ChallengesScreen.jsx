import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/useData';
import { badgeList, challengeList } from '../../services/api/challenges';
import { Fact, Header, PagedList, Screen, Segmented } from '../ui';
import { ChallengeCard } from './ChallengeCard';

const VIEWS = {
  active: { source: challengeList, icon: 'flag-checkered' },
  badges: { source: badgeList, icon: 'medal-outline' },
};

export default function ChallengesScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('active');
  const challenges = usePagedList(VIEWS[view].source);
  const options = Object.entries(VIEWS).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`challenges.${value}.title`),
  }));

  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('challenges.title')}>
          <Segmented
            onHeader
            label={t('challenges.title')}
            options={options}
            value={view}
            onChange={setView}
          />
        </Header>
      }
    >
      <PagedList
        query={challenges}
        renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
        footer={
          view === 'active' &&
          challenges.items.length > 0 && <Fact icon="information-outline" text={t('challenges.rule')} />
        }
        empty={{
          icon: VIEWS[view].icon,
          title: t(`challenges.${view}.empty`),
          hint: t(`challenges.${view}.emptyHint`),
        }}
      />
    </Screen>
  );
}
