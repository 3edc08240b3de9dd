import { HOUR } from '@greenstoop/core/durations.js';
import { limits } from '@greenstoop/core/limits.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useQuoteForm } from '../../hooks/provider/useQuoteForm';
import { fonts } from '../../styles/theme';
import { ARRIVAL_SLOTS, slotStanding } from '../../utils/arrivalSlots';
import { dayOf } from '../../utils/wallClock';
import { WindowPicker } from '../calendar/WindowPicker';
import {
  Button,
  Callout,
  Card,
  Column,
  Divider,
  Fact,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
  TextField,
} from '../ui';
import { Figures } from '../wallet/Figures';
import { LeadHeader, LeadSummary, RankingLink } from './LeadSummary';

const PRICE_DIGITS = { fontFamily: fonts.bold, fontSize: 22 };

function PriceCard({ form: { values, change, priced, priceError }, wasTried, inputRef }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <TextField
        ref={inputRef}
        label={t('provider.form.price')}
        unit={format.currencySign}
        inputMode="decimal"
        maxLength={20}
        maxFontSizeMultiplier={1.4}
        style={PRICE_DIGITS}
        hint={!priced && t('provider.form.priceHint')}
        error={priceError === 'empty' ? wasTried && t('provider.form.priceMissing') : priceError}
        value={values.price}
        onChangeText={(price) => change({ price })}
      />
      {priced && (
        <Column gap="sm" aria-live="polite">
          <Figures
            items={[
              { label: t('provider.youReceive'), value: format.money(priced.priceMinor) },
              { label: t('provider.theyPay'), value: format.money(priced.totalMinor) },
            ]}
          />
          <Divider />
          <Text variant="small" color="muted" align="center">
            {t('provider.form.extras', {
              fee: format.money(priced.feeMinor),
              tax: format.money(priced.taxMinor),
            })}
          </Text>
        </Column>
      )}
    </Card>
  );
}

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
  const priceInput = useRef(null);
  const form = useQuoteForm(lead, {
    success: t(onClose ? 'provider.form.revised' : 'provider.form.sent'),
    onSent: () => onClose?.(),
  });
  const { values, change, priced, send } = form;
  const { windowStart, windowEnd } = values.window;
  const needsCare = form.clash || (form.fit && form.fit.kind !== 'inside');

  function submit() {
    setTried(true);
    if (priced) send.run();
    else priceInput.current?.focus();
  }

  const window = format.window(windowStart, windowEnd);
  const summary = priced
    ? t('provider.form.summary', { total: format.money(priced.totalMinor), window })
    : t('terms.arrival', { window });
  const footNote = send.error
    ? { icon: 'alert-circle-outline', color: 'danger', role: 'alert', text: send.errorText }
    : {
        icon: needsCare ? 'alert-outline' : 'clock-outline',
        color: needsCare ? 'warning' : 'muted',
        text: summary,
      };
  // One line and the button, so that a field stays in view between the header and the keyboard.
  const footer = (
    <>
      <Row justify="center">
        <Fact maxFontSizeMultiplier={1.3} {...footNote} />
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
          <PriceCard form={form} wasTried={wasTried} inputRef={priceInput} />
          <ArrivalField lead={lead} form={form} />
          <RowGroup>
            <SwitchRow
              title={t('terms.withMaterials')}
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
