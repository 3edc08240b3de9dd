import { pointsToMinor } from '@greenstoop/core/money.js';
import { allows } from '@greenstoop/core/pickup-states.js';
import { toKg } from '@greenstoop/core/weights.js';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useOnline } from '../../hooks/useOnline';
import { Button, Callout, Column, Fact, Pill, Row, Text } from '../ui';

function Totals({ totals: { points, centiKg } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cash = format.money(pointsToMinor(points, useConfig().minorDigits));
  const about = t('pickupForm.about', { points: format.points(points) });
  // A pinned footer must leave room for the form.
  if (useIsCramped())
    return (
      <Text role="status" variant="label" align="center">
        {about}
      </Text>
    );
  return (
    <Row role="status" justify="space-between">
      <Column gap="none" grow>
        <Text variant="heading">{about}</Text>
        <Text variant="small" color="muted">
          {t('pickupForm.worth', { cash })}
        </Text>
      </Column>
      <Pill icon="weight-kilogram" tone="brand" text={format.kg(toKg(centiKg))} />
    </Row>
  );
}

function bookingTitle({ draft, slots: { slot } }, { t, format }) {
  if (draft.mode === 'now') return t('pickupForm.bookNow');
  if (!slot) return t('pickupForm.bookScheduled');
  const time = format.window(slot.start, slot.end);
  return draft.repeatWeeks
    ? t(`pickupForm.bookEvery.${draft.repeatWeeks}`, { time })
    : t('pickupForm.bookFor', { time });
}

function SaveButton({ form, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const { save, edited, isCheckingCoverage, opensOnLastStep } = form;
  return (
    <>
      {save.errorText && (isOnline || !save.error) && <Callout tone="danger" text={save.errorText} />}
      {!isOnline && !opensOnLastStep && <Fact icon="content-save-outline" text={t('pickupForm.offline')} />}
      <Button
        title={edited ? t('pickupForm.saveChanges') : bookingTitle(form, { t, format })}
        busy={save.isBusy || (isOnline && isCheckingCoverage)}
        disabled={edited && !allows(edited.status, 'edit')}
        needsNetwork
        onPress={onPress}
      />
    </>
  );
}

export function PickupFormFooter({ form, onNext }) {
  const { t } = useTranslation();
  const { step, firstAddress } = form;
  if (step === 'address' && firstAddress) {
    return (
      <Button
        title={t('addresses.save')}
        busy={firstAddress.save.isBusy}
        needsNetwork
        onPress={firstAddress.submit}
      />
    );
  }
  const isUnanswered = step === 'address' ? !form.address : form.lines.length === 0;
  return (
    <>
      {form.lines.length > 0 && <Totals totals={form.totals} />}
      {step === 'time' ? (
        <SaveButton form={form} onPress={onNext} />
      ) : (
        <Button title={t('common.continue')} disabled={isUnanswered} onPress={onNext} />
      )}
    </>
  );
}
