import { pointsToMinor } from '@greenstoop/core/money.js';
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

function BookButton({ form: { draft, slots, book, isCheckingCoverage }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const scheduled = slots.slot
    ? t('pickupForm.bookFor', { time: format.window(slots.slot.start, slots.slot.end) })
    : t('pickupForm.bookScheduled');
  return (
    <>
      {isOnline && book.error && <Callout tone="danger" text={book.errorText} />}
      {!isOnline && <Fact icon="content-save-outline" text={t('pickupForm.offline')} />}
      <Button
        title={draft.mode === 'now' ? t('pickupForm.bookNow') : scheduled}
        busy={book.isBusy || (isOnline && isCheckingCoverage)}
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
        <BookButton form={form} onPress={onNext} />
      ) : (
        <Button title={t('common.continue')} disabled={isUnanswered} onPress={onNext} />
      )}
    </>
  );
}
