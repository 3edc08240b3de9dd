import { limits } from '@greenstoop/core/limits.js';
import { allows } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { addressIcon } from '../../utils/places';
import { CoverageNote } from '../addresses/CoverageNote';
import { mixText } from '../pickup/pickupWords';
import { Callout, ListRow, RowGroup, Section, SwitchRow, Text, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { WhenFields } from './WhenFields';

function EditNote({ pickup, address: { lat, lng } }) {
  const { t } = useTranslation();
  if (!allows(pickup.status, 'edit')) return <Callout tone="warning" text={t('pickupForm.tooLateToEdit')} />;
  const isPinMoved = lat !== pickup.address.lat || lng !== pickup.address.lng;
  return isPinMoved && pickup.collector && <Callout text={t('pickupForm.pinMoved')} />;
}

// When it is wanted, unless it is being edited, and all the rest in short.
export function LastStep({ form, showsProblems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, update, address, estItems, edited } = form;
  // Under large text the row's own chevron says it in less room.
  const change = useIsCramped() ? undefined : (
    <Text variant="label" color="primary">
      {t('pickupForm.change')}
    </Text>
  );

  return (
    <>
      <CoverageNote pin={address} />
      {edited ? (
        <EditNote pickup={edited} address={address} />
      ) : (
        <WhenFields form={form} showsProblems={showsProblems} />
      )}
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
        <SwitchRow
          icon="door-closed"
          tone="lime"
          title={t('pickupForm.outside')}
          subtitle={t('pickupForm.outsideHint')}
          value={draft.leftOutside}
          onChange={(leftOutside) => update({ leftOutside })}
        />
        {edited?.seriesId && (
          <SwitchRow
            icon="repeat"
            tone="info"
            title={t('pickupForm.andLater')}
            subtitle={t('pickupForm.andLaterHint')}
            value={draft.andLater}
            onChange={(andLater) => update({ andLater })}
          />
        )}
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
