import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { joinChallenge } from '../../services/api/challenges';
import { materialLook } from '../../utils/catalogue';
import { Button, Card, Fact, ListRow, Pill, ProgressBar, Row, Text } from '../ui';

const LOOKS = {
  kg_total: { icon: 'weight-kilogram', tone: 'brand' },
  pickups: { icon: 'truck-outline', tone: 'lime' },
};
const BADGE = { icon: 'medal', tone: 'warning' };

function Standing({ challenge: { id, title, joined, endsAt, completedAt }, progressText }) {
  const { t } = useTranslation();
  const format = useFormat();
  const join = useAction(joinChallenge, { success: t('challenges.joined') });

  if (completedAt) {
    return (
      <Row>
        <Pill tone="warning" icon="check" text={t('challenges.earned', { date: format.date(completedAt) })} />
      </Row>
    );
  }
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Fact icon="clock-outline" text={t('challenges.ends', { when: format.relative(endsAt) })} />
      {joined ? (
        <Text variant="label">{progressText}</Text>
      ) : (
        <Button
          small
          variant="tinted"
          icon="plus"
          title={t('challenges.join')}
          label={t('challenges.joinNamed', { title })}
          busy={join.isBusy}
          needsNetwork
          onPress={() => join.run(id)}
        />
      )}
    </Row>
  );
}

export function ChallengeCard({ challenge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, metric, materialCode, goal, progress, joined, completedAt } = challenge;
  const goalText = metric === 'pickups' ? t('challenges.pickups', { count: goal }) : format.kg(goal);
  const progressText = t('challenges.progress', { progress: format.number(progress), goal: goalText });

  return (
    <Card>
      <ListRow
        flush
        {...(completedAt ? BADGE : (LOOKS[metric] ?? materialLook(materialCode)))}
        title={title}
        subtitle={t(`challenges.goals.${metric}`, {
          goal: goalText,
          material: materialCode && format.material(materialCode),
        })}
      />
      {joined && <ProgressBar value={progress / goal} label={`${title}: ${progressText}`} />}
      <Standing challenge={challenge} progressText={progressText} />
    </Card>
  );
}
