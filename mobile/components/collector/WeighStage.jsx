import { toKg } from '@greenstoop/core/weights.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useConfig, useFormat } from '../../context/AppContext';
import { useKeptInView } from '../../hooks/collector/useKeptInView';
import { useStableHandler } from '../../hooks/useStableHandler';
import { changeDoor } from '../../services/outbox';
import { space } from '../../styles/theme';
import { afterKey, readWeights, weighingStep } from '../../utils/weighing';
import { Button, Header, Screen } from '../ui';
import { SyncNote } from './JobParts';
import { Keypad } from './Keypad';
import { LoadPhoto } from './LoadPhoto';
import { stepTime } from './steps';
import { Totals } from './Totals';
import { AddMaterialSheet, DoubtSheet, LeaveOutSheet } from './WeighSheets';
import { WeightRow } from './WeightRow';

const LIST = { gap: space.md, padding: space.lg };
// Lower than this, totals above the keypad would hide the weight that is being typed, so they scroll.
const HEIGHT_FOR_TOTALS = 560;

// `change` gets the material's typed state; giving nothing removes the material.
const changeWeight = (job, materialCode, change) =>
  changeDoor(job, ({ weights }) => {
    const changed = { ...weights, [materialCode]: change(weights?.[materialCode] ?? { text: '' }) };
    return { weights: Object.fromEntries(Object.entries(changed).filter(([, typed]) => typed)) };
  });

// What is beneath the materials. Each shows if it has a handler.
const OtherActions = memo(function OtherActions({ onAdd, onChangeCode, onReject }) {
  const { t } = useTranslation();
  return (
    <>
      {onAdd && <Button title={t('collector.weigh.add')} icon="plus" variant="outline" onPress={onAdd} />}
      {onChangeCode && (
        <Button title={t('collector.weigh.changeCode')} variant="plain" onPress={onChangeCode} />
      )}
      {onReject && <Button title={t('collector.reject.action')} variant="dangerPlain" onPress={onReject} />}
    </>
  );
});

const WeighHeader = memo(function WeighHeader({ isCodeChecked, isWithoutCode }) {
  const { t } = useTranslation();
  const withCode = isCodeChecked ? 'collector.weigh.codeChecked' : 'collector.weigh.codeSaved';
  const subtitle = t(isWithoutCode ? 'collector.outside.noCode' : withCode);
  return <Header title={t('collector.weigh.title')} subtitle={subtitle} />;
});

export function WeighStage({ job, entry, loss, isFinishing, onFinish, onReject, onTakePhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { height, fontScale } = useWindowDimensions();
  const pinsTotals = height / fontScale >= HEIGHT_FOR_TOTALS;
  const { door } = entry;
  const { lines, ...totals } = readWeights(job, door.weights, useConfig().minorDigits);
  const [selectedCode, setSelectedCode] = useState(
    (lines.find((line) => !line.isDone) ?? lines[0]).materialCode,
  );
  // A sheet keeps its name and line while it slides away.
  const [sheet, setSheet] = useState({});

  const selected = lines.find(({ materialCode }) => materialCode === selectedCode) ?? lines[0];
  const next = lines.find((line) => !line.isDone && line !== selected);
  const addable = job.rates.filter(({ code }) => !lines.some(({ materialCode }) => materialCode === code));
  const isAllLeftOut = !loss && lines.every((line) => line.leftOutReason);
  const closeSheet = () => setSheet({ ...sheet, isClosed: true });
  const sheetProps = { visible: !sheet.isClosed, line: sheet.line, onClose: closeSheet };

  const leaveOut = (line) =>
    line.estimate ? setSheet({ name: 'leaveOut', line }) : changeWeight(job, line.materialCode, () => null);

  const { scrollProps, onChildLayout } = useKeptInView(selected.materialCode);
  const rowHandlers = {
    onSelect: setSelectedCode,
    onLayout: useStableHandler(onChildLayout),
    onType: useStableHandler((code, text) => changeWeight(job, code, () => ({ text }))),
    onLeaveOut: useStableHandler(leaveOut),
  };
  const pressKey = useStableHandler((key) => {
    if (!isFinishing)
      changeWeight(job, selected.materialCode, ({ text = '' }) => ({ text: afterKey(text, key) }));
  });
  const add = useStableHandler(() => setSheet({ name: 'add' }));
  const changeCode = useStableHandler(() => changeDoor(job, () => ({ code: null, isWithoutCode: false })));
  const reject = useStableHandler(onReject);

  function answerSheet(materialCode, typed, thenSelect) {
    changeWeight(job, materialCode, () => typed);
    closeSheet();
    setSelectedCode(
      thenSelect ??
        (lines.find((line) => !line.isDone && line.materialCode !== materialCode) ?? sheet.line).materialCode,
    );
  }

  function complete() {
    // A completion that is sent again with a corrected code keeps its first time.
    const collectedAt = door.collectedAt ?? stepTime();
    changeDoor(job, () => ({ collectedAt }));
    onFinish(...weighingStep(job, { ...door, collectedAt }, lines));
  }

  // The main button's next task.
  function nextTask() {
    const unexplained = [selected, ...lines].find((line) => line.needsReason && (line === selected || !next));
    if (unexplained) {
      const title = t('collector.weigh.leaveOutThis', {
        material: format.material(unexplained.materialCode),
      });
      return { title, variant: 'tinted', onPress: () => leaveOut(unexplained) };
    }
    const doubtful = lines.find((line) => line.isDoubtful);
    const unlessInDoubt = (task) => (doubtful ? () => setSheet({ name: 'doubt', line: doubtful }) : task);
    if (next) {
      const title = t('collector.weigh.next', { material: format.material(next.materialCode) });
      const onPress = unlessInDoubt(() => setSelectedCode(next.materialCode));
      return { title, variant: 'tinted', icon: 'arrow-down', onPress };
    }
    const disabled = totals.kg === 0;
    if (job.leftOutside && !entry.photo) {
      const onPress = unlessInDoubt(() => onTakePhoto());
      return { title: t('collector.outside.addPhoto'), icon: 'camera-outline', disabled, onPress };
    }
    const title = t(door.isWithoutCode ? 'collector.outside.send' : 'collector.weigh.complete');
    return { title, icon: 'check', disabled, onPress: unlessInDoubt(complete) };
  }
  const task = nextTask();

  const footer = (
    <>
      {pinsTotals && <Totals {...totals} />}
      <Keypad onKey={pressKey} />
      {isAllLeftOut ? (
        <Button title={t('collector.reject.action')} variant="danger" busy={isFinishing} onPress={onReject} />
      ) : (
        <Button {...task} busy={isFinishing} disabled={!selected.isDone || task.disabled} />
      )}
    </>
  );

  return (
    <Screen
      header={<WeighHeader isCodeChecked={door.isCodeChecked} isWithoutCode={door.isWithoutCode} />}
      footer={footer}
      scroll={false}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST}
        {...scrollProps}
      >
        {entry.problem && <SyncNote job={job} entry={entry} />}
        {lines.map((line) => (
          <WeightRow
            key={line.materialCode}
            {...line}
            maxKg={job.maxKg}
            isSelected={line === selected}
            {...rowHandlers}
          />
        ))}
        {!pinsTotals && <Totals {...totals} />}
        {entry.photo && <LoadPhoto photo={entry.photo} onTake={onTakePhoto} />}
        <OtherActions
          onAdd={addable.length > 0 && add}
          onChangeCode={!door.isCodeChecked && !loss && changeCode}
          onReject={!loss && !isAllLeftOut && reject}
        />
      </ScrollView>

      {sheet.name === 'add' && (
        <AddMaterialSheet
          {...sheetProps}
          materials={addable}
          onAdd={(code) => answerSheet(code, { text: '' }, code)}
        />
      )}
      {sheet.name === 'leaveOut' && (
        <LeaveOutSheet
          {...sheetProps}
          onReason={(leftOutReason) => answerSheet(sheet.line.materialCode, { leftOutReason })}
        />
      )}
      {sheet.name === 'doubt' && (
        <DoubtSheet
          {...sheetProps}
          maxKg={job.maxKg}
          onAnswer={(centiKg) =>
            answerSheet(sheet.line.materialCode, { text: String(toKg(centiKg)), confirmed: centiKg })
          }
        />
      )}
    </Screen>
  );
}
