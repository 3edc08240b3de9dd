import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickupForm } from '../../hooks/pickup/usePickupForm';
import { useRecord } from '../../hooks/useData';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { pickupRecord } from '../../services/api/pickups';
import { toast } from '../../services/toast';
import { Header, RecordScreen, Screen, SkeletonCards } from '../ui';
import { AddressStep } from './AddressStep';
import { PickupFormFooter } from './PickupFormFooter';
import { MaterialsStep } from './MaterialsStep';
import { TimeStep } from './TimeStep';

const STEPS = { materials: MaterialsStep, address: AddressStep, time: TimeStep };
const ORDER = Object.keys(STEPS);

function Booking({ earlier }) {
  const { t } = useTranslation();
  const form = usePickupForm(earlier);
  const { draft, update, step, isReady } = form;
  const [refusedStep, setRefusedStep] = useState(null);
  const scroller = useRef(null);
  const Step = STEPS[step];

  // A repeat opens on its last step, so Back leaves from there.
  const entry = earlier && form.address ? 'time' : 'materials';
  const stepBack = step !== entry && form.hasMaterials ? () => update({ step: entry }) : undefined;
  useHardwareBack(stepBack);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function next() {
    const lacksSlot = step === 'time' && draft.mode === 'scheduled' && !form.slots.slot;
    if (!form.hasMaterials || lacksSlot) {
      setRefusedStep(step);
      return toast.error(t(lacksSlot ? 'pickupForm.slotMissing' : 'pickupForm.checkWeights'));
    }
    setRefusedStep(null);
    return step === 'time' ? form.book.run() : update({ step: 'time' });
  }

  const steps = { names: ORDER.map((name) => t(`pickupForm.steps.${name}`)), current: ORDER.indexOf(step) };
  return (
    <Screen
      scrollRef={scroller}
      header={<Header title={t('pickupForm.title')} steps={steps} back={stepBack} />}
      footer={isReady && <PickupFormFooter form={form} onNext={next} />}
    >
      {isReady ? <Step form={form} showsProblems={refusedStep === step} /> : <SkeletonCards />}
    </Screen>
  );
}

function Repeat({ id }) {
  const { t } = useTranslation();
  const query = useRecord(pickupRecord(id));
  if (query.data) return <Booking earlier={query.data} />;
  return <RecordScreen query={query} header={<Header title={t('pickupForm.title')} />} />;
}

// `?repeat=ID` starts from an earlier pickup.
export default function BookPickupScreen() {
  const { repeat } = useLocalSearchParams();
  return repeat ? <Repeat id={repeat} /> : <Booking />;
}
