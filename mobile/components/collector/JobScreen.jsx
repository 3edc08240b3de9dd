import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../hooks/collector/useJob';
import { queueStep } from '../../services/outboxSender';
import { atMost } from '../../utils/atMost';
import { Header, Loaded, Screen } from '../ui';
import { CodeStage } from './CodeStage';
import { GiveBackSheet, RejectSheet } from './JobSheets';
import { EndedStage, LostStage, SavedStage } from './OutcomeStages';
import { TravelStage } from './TravelStage';
import { WeighStage } from './WeighStage';

function LoadingStage({ query }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('collector.job')} />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

const STAGES = {
  loading: LoadingStage,
  travel: TravelStage,
  code: CodeStage,
  weigh: WeighStage,
  saved: SavedStage,
  ended: EndedStage,
  lost: LostStage,
};

export default function JobScreen() {
  const { id } = useLocalSearchParams();
  const { stage, ...state } = useJob(id);
  const [sheet, setSheet] = useState(null);
  // With a good signal the answer comes in a moment, so the stage stays rather than flash "Saved".
  const [finishingFrom, setFinishingFrom] = useState(null);
  // Someone who has already taken the materials can still send the weights of a job that they lost.
  const [isInsisting, setInsisting] = useState(false);

  async function finish(action, body) {
    setFinishingFrom(shown);
    await atMost(queueStep(state.job, action, body));
    setFinishingFrom(null);
    setInsisting(false);
  }

  const isWeighingAnyway = stage === 'lost' && isInsisting && state.entry?.door;
  const shown = isWeighingAnyway ? 'weigh' : (stage === 'saved' && finishingFrom) || stage;
  const Stage = STAGES[shown];
  const close = () => setSheet(null);
  return (
    <>
      <Stage
        {...state}
        isFinishing={Boolean(finishingFrom)}
        onComplete={(body) => finish('complete', body)}
        onReject={() => setSheet('reject')}
        onGiveBack={() => setSheet('giveBack')}
        onInsist={() => setInsisting(true)}
      />
      <RejectSheet visible={sheet === 'reject'} onClose={close} onReject={(body) => finish('reject', body)} />
      <GiveBackSheet visible={sheet === 'giveBack'} onClose={close} job={state.job} />
    </>
  );
}
