import { limits } from '@greenstoop/core/limits.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useQuoteForm } from '../../hooks/provider/useQuoteForm';
import { dotted } from '../../utils/format';
import { workText } from '../terms/wording';
import { Button, Callout, Fact, Row, Screen, TextField } from '../ui';
import { LeadHeader, LeadSummary, RankingLink } from './LeadSummary';
import { ArrivalField, CoverField, PriceCard, WorkField } from './QuoteFields';
import { shortfallsOn, Verdict } from './Verdict';

// The terms that lie below the fold, in few words, so that a field stays in view above the keyboard.
function FootNote({ lead, form: { values, offer, isClashing, sending }, hasChanged }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shortfall] = shortfallsOn(lead, offer);
  const problem =
    sending.errorText ?? (isClashing ? t('provider.form.clash') : hasChanged && t('provider.form.changed'));
  const terms = dotted(
    format.window(values.window.windowStart, values.window.windowEnd),
    workText(values.workMinutes, { t, format }),
  );
  const summary = shortfall
    ? t('provider.form.summaryShort', { terms, lack: t(`provider.form.lacks.${shortfall}`) })
    : t('provider.form.summary', { terms });
  const note = problem
    ? { icon: 'alert-circle-outline', color: 'danger', role: 'alert', text: problem }
    : {
        icon: shortfall ? 'alert-outline' : 'check-circle-outline',
        color: shortfall ? 'warning' : 'brand',
        text: summary,
      };
  return (
    <Row justify="center">
      <Fact maxFontSizeMultiplier={1.3} {...note} />
    </Row>
  );
}

// Sends a quote. With `onClose` it revises one that stands, and can be left without sending.
export function QuoteForm({ lead, onClose }) {
  const { t } = useTranslation();
  const [wasTried, setTried] = useState(false);
  const [readVersion, setReadVersion] = useState(lead.version);
  const priceInput = useRef(null);
  const page = useRef(null);
  const form = useQuoteForm(lead, {
    success: t(onClose ? 'provider.form.revised' : 'provider.form.sent'),
    onSent: () => onClose?.(),
  });
  // A price that was typed for the old request must not go out for the new one unread.
  const hasChanged = readVersion !== lead.version;
  if (hasChanged && !form.priced) setReadVersion(lead.version);

  function submit() {
    setTried(true);
    if (form.priced) form.send();
    else priceInput.current?.focus();
  }
  function reread() {
    setReadVersion(lead.version);
    form.sending.reset();
    page.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      <FootNote lead={lead} form={form} hasChanged={hasChanged} />
      {hasChanged ? (
        <Button variant="tinted" title={t('provider.form.reread')} onPress={reread} />
      ) : (
        <Button
          title={t(onClose ? 'provider.form.resend' : 'provider.form.send')}
          icon="send-outline"
          busy={form.sending.isBusy}
          disabled={form.isClashing}
          needsNetwork
          onPress={submit}
        />
      )}
    </>
  );

  return (
    <Screen header={<LeadHeader lead={lead} />} footer={footer} scrollRef={page}>
      {lead.myQuote?.status === 'withdrawn' && <Callout tone="neutral" text={t('provider.form.withdrew')} />}
      <LeadSummary lead={lead} />
      {form.isReady && (
        <>
          <PriceCard form={form} wasTried={wasTried} inputRef={priceInput} />
          {form.values.kind === 'fixed' && <CoverField lead={lead} form={form} />}
          <WorkField form={form} />
          <ArrivalField lead={lead} form={form} />
          <TextField
            label={t('provider.form.note')}
            optional
            placeholder={t('provider.form.noteExample')}
            multiline
            maxLength={limits.note}
            value={form.values.note}
            onChangeText={(note) => form.change({ note })}
          />
          {!form.isClashing && <Verdict lead={lead} offer={form.offer} />}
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
