import { limits } from '@greenstoop/core/limits.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { addressIcon } from '../../utils/places';
import { mixText } from '../pickup/pickupWords';
import { Column, Fact, ListRow, RowGroup, Section, Segmented, Text, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { CoverageNote } from '../addresses/CoverageNote';
import { SlotPicker } from '../pickup/SlotPicker';

export function TimeStep({ form: { draft, update, address, estItems, slots }, showsProblems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const modes = [
    { value: 'now', label: t('pickupForm.now'), icon: 'lightning-bolt-outline' },
    { value: 'scheduled', label: t('pickupForm.scheduled'), icon: 'calendar-blank-outline' },
  ];
  // Under large text the row's own chevron says it in less room.
  const change = useIsCramped() ? undefined : (
    <Text variant="label" color="primary">
      {t('pickupForm.change')}
    </Text>
  );

  return (
    <>
      <CoverageNote pin={address} />
      <Column>
        <Segmented
          label={t('pickupForm.when')}
          options={modes}
          value={draft.mode}
          onChange={(mode) => update({ mode })}
        />
        {draft.mode === 'now' ? (
          <Fact icon="truck-fast-outline" text={t('pickupForm.nowHint')} />
        ) : (
          <SlotPicker
            slots={slots}
            onChange={update}
            error={showsProblems && !slots.slot && t('pickupForm.slotMissing')}
          />
        )}
      </Column>
      <RowGroup>
        <ListRow
          icon="recycle"
          title={t('pickupForm.steps.materials')}
          subtitle={mixText(estItems, { t, format })}
          end={change}
          onPress={() => update({ step: 'materials' })}
        />
        <ListRow
          icon={addressIcon(address, t)}
          tone="info"
          title={address.label}
          subtitle={address.line}
          lines={2}
          end={change}
          onPress={() => update({ step: 'address' })}
        />
      </RowGroup>
      <Section title={t('pickupForm.forCollector')}>
        <TextField
          label={t('pickupForm.note')}
          optional
          multiline
          maxLength={limits.note}
          placeholder={t('pickupForm.notePlaceholder')}
          value={draft.note}
          onChangeText={(note) => update({ note })}
        />
        <PhotoPicker
          label={t('common.photo.name')}
          optional
          photos={draft.photos}
          onChange={(photos) => update({ photos })}
        />
      </Section>
    </>
  );
}
