import { HOUR } from '@greenstoop/core/durations.js';
import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useQuoteForm } from '../../hooks/useQuoteForm';
import { ARRIVAL_SLOTS, slotStanding } from '../../utils/arrivalSlots';
import { dayOf } from '../../utils/wallClock';
import { WindowPicker } from '../services/WindowPicker';
import { Button, Callout, Fact, Row, RowGroup, Screen, Stat, SwitchRow, TextField } from '../ui';
import { LeadHeader, LeadSummary, RankingLink } from './LeadSummary';

function ArrivalField({ lead, form: { values, change, fit, clash } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = ({ windowStart, windowEnd }) => ({ window: format.window(windowStart, windowEnd) });

  function noteOn(window) {
    const standing = slotStanding(window, lead);
    return standing && t(`provider.form.${standing}`);
  }

  return (
    <>
      <WindowPicker
        label={t('provider.form.arrival')}
        dayCount={3}
        presets={ARRIVAL_SLOTS}
        noteOn={noteOn}
        firstDay={dayOf(lead.windowStart)}
        value={values.window}
        onChange={(window) => change({ window })}
      />
      {clash && (
        <Callout tone="danger" icon="calendar-alert" text={t('provider.form.clash', wording(clash))} />
      )}
      {fit && !(clash && fit.kind === 'inside') && (
        <Callout
          tone={fit.kind === 'inside' ? 'brand' : 'warning'}
          text={t(`provider.form.fit.${fit.kind}`, {
            ...wording(lead),
            span: format.duration(fit.hours * HOUR),
          })}
        />
      )}
    </>
  );
}

// Sends a quote. With `onClose` it revises one that stands, and can be left without sending.
export function QuoteForm({ lead, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [wasTried, setTried] = useState(false);
  const form = useQuoteForm(lead, {
    success: t(onClose ? 'provider.form.revised' : 'provider.form.sent'),
    onSent: () => onClose?.(),
  });
  const { values, change, priced, priceError, send } = form;
  const { windowStart, windowEnd } = values.window;
  const needsCare = form.clash || (form.fit && form.fit.kind !== 'inside');
  const money = (name) => (priced ? format.money(priced[name]) : '–');

  function submit() {
    setTried(true);
    if (priced) send.run();
  }

  const footer = (
    <>
      {send.error && <Callout tone="danger" text={send.errorText} />}
      {wasTried && !priced && (
        <Fact icon="alert-circle-outline" color="danger" text={t('provider.form.checkPrice')} />
      )}
      <Row justify="center">
        <Fact
          icon={needsCare ? 'alert-outline' : 'clock-outline'}
          color={needsCare ? 'warning' : 'muted'}
          text={t('services.terms.arrival', { window: format.window(windowStart, windowEnd) })}
        />
      </Row>
      <Row aria-live="polite">
        <Stat value={money('priceMinor')} label={t('provider.youReceive')} />
        <Stat value={money('totalMinor')} label={t('provider.theyPay')} />
      </Row>
      <Button
        title={t(onClose ? 'provider.form.resend' : 'provider.form.send')}
        icon="send-outline"
        busy={send.isBusy}
        needsNetwork
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={<LeadHeader lead={lead} />} footer={footer}>
      {lead.myQuote?.status === 'withdrawn' && (
        <Callout tone="neutral" text={t('provider.outcome.withdrawn')} />
      )}
      <LeadSummary lead={lead} />
      {form.isReady && (
        <>
          <TextField
            label={t('provider.form.price')}
            unit={format.currencySign}
            inputMode="decimal"
            maxLength={20}
            hint={
              priced
                ? t('provider.form.extras', { fee: money('feeMinor'), tax: money('taxMinor') })
                : t('provider.form.priceHint')
            }
            error={wasTried || priceError !== 'empty' ? priceError : undefined}
            value={values.price}
            onChangeText={(price) => change({ price })}
          />
          <ArrivalField lead={lead} form={form} />
          <RowGroup>
            <SwitchRow
              title={t('services.terms.withMaterials')}
              value={values.includesMaterials}
              onChange={(includesMaterials) => change({ includesMaterials })}
            />
          </RowGroup>
          <TextField
            label={t('provider.form.note')}
            optional
            placeholder={t('provider.form.noteExample')}
            multiline
            maxLength={limits.note}
            value={values.note}
            onChangeText={(note) => change({ note })}
          />
        </>
      )}
      <RankingLink />
      {onClose && (
        <Button
          title={t('provider.form.keep')}
          variant="outline"
          small
          onPress={() => form.discard().then(onClose)}
        />
      )}
    </Screen>
  );
}
