import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../hooks/pickup/useEditForm';
import { useNewPickupForm, useRepeatForm } from '../../hooks/pickup/usePickupForm';
import { useRecord } from '../../hooks/useData';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { pickupRecord } from '../../services/api/pickups';
import { toast } from '../../services/toast';
import { Button, Fact, Header, RecordScreen, Row, Screen, SkeletonCards, UnsavedGuard } from '../ui';
import { AddressStep } from './AddressStep';
import { LastStep } from './LastStep';
import { MaterialsStep } from './MaterialsStep';
import { PickupFormFooter } from './PickupFormFooter';

const STEPS = { materials: MaterialsStep, address: AddressStep, time: LastStep };
const ORDER = Object.keys(STEPS);

function DraftNote({ onDiscard }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Fact icon="content-save-outline" color="info" text={t('pickupForm.draft')} />
      <Button small variant="outline" title={t('pickupForm.discardDraft')} onPress={onDiscard} />
    </Row>
  );
}

function PickupForm({ form }) {
  const { t } = useTranslation();
  const { update, step, isReady, edited } = form;
  const [refusedStep, setRefusedStep] = useState(null);
  const scroller = useRef(null);
  const Step = STEPS[step];

  // Back leaves from the step on which the form opened.
  const entry = form.opensOnLastStep && form.address ? 'time' : 'materials';
  const stepBack = step !== entry && form.hasMaterials ? () => update({ step: entry }) : undefined;
  useHardwareBack(stepBack);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function next() {
    const lacksSlot = step === 'time' && form.lacksSlot;
    if (!form.hasMaterials || lacksSlot) {
      setRefusedStep(step);
      return toast.error(t(lacksSlot ? 'pickupForm.slotMissing' : 'pickupForm.checkWeights'));
    }
    setRefusedStep(null);
    return step === 'time' ? form.save.run() : update({ step: 'time' });
  }

  const steps = { names: ORDER.map((name) => t(`pickupForm.steps.${name}`)), current: ORDER.indexOf(step) };
  const header = edited ? { title: t('pickupForm.edit') } : { title: t('pickupForm.title'), steps };
  return (
    <Screen
      scrollRef={scroller}
      header={<Header {...header} back={stepBack} />}
      footer={isReady && <PickupFormFooter form={form} onNext={next} />}
    >
      {form.discardDraft && <DraftNote onDiscard={form.discardDraft} />}
      {isReady ? <Step form={form} showsProblems={refusedStep === step} /> : <SkeletonCards />}
      <UnsavedGuard isChanged={Boolean(form.wouldLoseChanges)} save={form.save} />
    </Screen>
  );
}

const New = () => <PickupForm form={useNewPickupForm()} />;
const Repeat = ({ pickup }) => <PickupForm form={useRepeatForm(pickup)} />;
const Edit = ({ pickup }) => <PickupForm form={useEditForm(pickup)} />;

function FromPickup({ id, Form }) {
  const { t } = useTranslation();
  const query = useRecord(pickupRecord(id));
  if (query.data) return <Form key={id} pickup={query.data} />;
  return <RecordScreen query={query} header={<Header title={t('pickup.title')} />} />;
}

// `?repeat=ID` starts from an earlier pickup, and `?edit=ID` changes a booked one.
export default function BookPickupScreen() {
  const { repeat, edit } = useLocalSearchParams();
  if (edit) return <FromPickup id={edit} Form={Edit} />;
  return repeat ? <FromPickup id={repeat} Form={Repeat} /> : <New />;
}
