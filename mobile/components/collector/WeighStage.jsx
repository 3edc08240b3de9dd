import { toKg } from '@greenstoop/core/weights.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useConfig, useFormat } from '../../context/AppContext';
import { useKeptInView } from '../../hooks/collector/useKeptInView';
import { useStableHandler } from '../../hooks/useStableHandler';
import { serverNow } from '../../services/api/config';
import { changeDoor } from '../../services/outbox';
import { space } from '../../styles/theme';
import { afterKey, itemsOf, readWeights } from '../../utils/weighing';
import { Button, Header, Screen } from '../ui';
import { SyncNote } from './JobParts';
import { Keypad } from './Keypad';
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

const WeighHeader = memo(function WeighHeader({ isCodeChecked }) {
  const { t } = useTranslation();
  const subtitle = t(isCodeChecked ? 'collector.weigh.codeChecked' : 'collector.weigh.codeSaved');
  return <Header title={t('collector.weigh.title')} subtitle={subtitle} />;
});

export function WeighStage({ job, entry, loss, isFinishing, onComplete, onReject }) {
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

  const { scrollProps, onChildLayout } = useKeptInView(selected.materialCode);
  const rowHandlers = {
    onSelect: setSelectedCode,
    onLayout: useStableHandler(onChildLayout),
    onType: useStableHandler((code, text) => changeWeight(job, code, () => ({ text }))),
    onLeaveOut: useStableHandler((line) =>
      line.estimate ? setSheet({ name: 'leaveOut', line }) : changeWeight(job, line.materialCode, () => null),
    ),
  };
  const pressKey = useStableHandler((key) => {
    if (!isFinishing)
      changeWeight(job, selected.materialCode, ({ text = '' }) => ({ text: afterKey(text, key) }));
  });
  const add = useStableHandler(() => setSheet({ name: 'add' }));
  const changeCode = useStableHandler(() => changeDoor(job, () => ({ code: null })));
  const reject = useStableHandler(onReject);

  function answerSheet(materialCode, typed, thenSelect) {
    changeWeight(job, materialCode, () => typed);
    closeSheet();
    setSelectedCode(
      thenSelect ??
        (lines.find((line) => !line.isDone && line.materialCode !== materialCode) ?? sheet.line).materialCode,
    );
  }

  function proceed() {
    const doubtful = lines.find((line) => line.isDoubtful);
    if (doubtful) return setSheet({ name: 'doubt', line: doubtful });
    if (next) return setSelectedCode(next.materialCode);
    // A completion that is sent again with a corrected code keeps its first time.
    const collectedAt = door.collectedAt ?? new Date(serverNow()).toISOString();
    changeDoor(job, () => ({ collectedAt }));
    onComplete({ pickupId: job.id, code: door.code, items: itemsOf(lines), collectedAt });
  }

  const footer = (
    <>
      {pinsTotals && <Totals {...totals} />}
      <Keypad onKey={pressKey} />
      {isAllLeftOut ? (
        <Button title={t('collector.reject.action')} variant="danger" busy={isFinishing} onPress={onReject} />
      ) : (
        <Button
          title={
            next
              ? t('collector.weigh.next', { material: format.material(next.materialCode) })
              : t('collector.weigh.complete')
          }
          variant={next ? 'tinted' : 'primary'}
          icon={next ? 'arrow-down' : 'check'}
          busy={isFinishing}
          disabled={!selected.isDone || (!next && totals.kg === 0)}
          onPress={proceed}
        />
      )}
    </>
  );

  return (
    <Screen header={<WeighHeader isCodeChecked={door.isCodeChecked} />} footer={footer} scroll={false}>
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
