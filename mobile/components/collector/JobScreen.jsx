import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../hooks/collector/useJob';
import { queueStep } from '../../services/outboxSender';
import { atMost } from '../../utils/atMost';
import { Header, Loaded, Screen } from '../ui';
import { CodeStage } from './CodeStage';
import { GiveBackSheet, MissingBagSheet, RejectSheet } from './JobSheets';
import { LostStage, OfferStage } from './LostStages';
import { EndedStage, ReviewStage, SavedStage } from './OutcomeStages';
import { stepTime } from './steps';
import { TravelStage } from './TravelStage';
import { useLoadPhoto } from './useLoadPhoto';
import { WeighStage } from './WeighStage';

function LoadingStage({ query }) {
  const { t } = useTranslation();
  const isAskingTheQueue = query.error?.status === 404;
  return (
    <Screen header={<Header title={t('collector.job')} />}>
      <Loaded query={isAskingTheQueue ? {} : query}>{() => null}</Loaded>
    </Screen>
  );
}

const STAGES = {
  loading: LoadingStage,
  offer: OfferStage,
  travel: TravelStage,
  code: CodeStage,
  weigh: WeighStage,
  saved: SavedStage,
  review: ReviewStage,
  ended: EndedStage,
  lost: LostStage,
};

function Job({ id }) {
  const { stage, ...state } = useJob(id);
  const { job, entry } = state;
  const loadPhoto = useLoadPhoto(job);
  const [sheet, setSheet] = useState(null);
  // With a good signal the answer comes in a moment, so the stage stays rather than flash "Saved".
  const [finishingFrom, setFinishingFrom] = useState(null);
  // Someone who has already taken the materials can still send the weights of a job that they lost.
  const [isInsisting, setInsisting] = useState(false);
  // The next stop is planned from this door, which the server takes out of a finished job.
  const [doorstep, setDoorstep] = useState(null);
  if (job?.address && !doorstep) setDoorstep(job.address);

  async function finish(action, body) {
    setFinishingFrom(shown);
    await atMost(queueStep(job, action, body));
    setFinishingFrom(null);
    setInsisting(false);
  }

  function reportMissingBag() {
    const ask = () => setSheet('missingBag');
    return entry?.photo ? ask() : loadPhoto.take(ask);
  }

  const isWeighingAnyway = stage === 'lost' && isInsisting && entry?.door;
  const shown = isWeighingAnyway ? 'weigh' : (stage === 'saved' && finishingFrom) || stage;
  const Stage = STAGES[shown];
  const sheetProps = (name) => ({ job, visible: sheet === name, onClose: () => setSheet(null) });

  function reject(rejection) {
    setSheet(null);
    finish('reject', { ...rejection, at: stepTime() });
  }

  return (
    <>
      <Stage
        {...state}
        doorstep={doorstep}
        isFinishing={Boolean(finishingFrom)}
        onFinish={finish}
        onTakePhoto={loadPhoto.take}
        onReject={() => setSheet('reject')}
        onMissingBag={reportMissingBag}
        onGiveBack={() => setSheet('giveBack')}
        onInsist={() => setInsisting(true)}
      />
      {job && (
        <>
          <RejectSheet {...sheetProps('reject')} onReject={reject} />
          <MissingBagSheet {...sheetProps('missingBag')} onReject={reject} />
          <GiveBackSheet {...sheetProps('giveBack')} />
        </>
      )}
      {loadPhoto.sheet}
    </>
  );
}

export default function JobScreen() {
  const { id } = useLocalSearchParams();
  return <Job key={id} id={id} />;
}
