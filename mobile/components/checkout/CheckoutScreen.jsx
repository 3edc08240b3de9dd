import { RELEASE_AFTER } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useCheckout } from '../../hooks/useCheckout';
import { Materials, ProviderLine } from '../quotes/ProviderLine';
import { PriceBreakdown } from '../services/PriceBreakdown';
import {
  Button,
  Callout,
  Card,
  Column,
  Divider,
  Fact,
  Header,
  RadioRow,
  RecordScreen,
  Row,
  RowGroup,
} from '../ui';

function Order({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { demo } = useConfig();
  return (
    <>
      <Card>
        <Row>
          <ProviderLine quote={quote} />
        </Row>
        <Column gap="xs">
          <Fact icon="clock-outline" color="text" text={format.window(quote.windowStart, quote.windowEnd)} />
          <Fact icon="map-marker-outline" text={quote.request.address.line} />
          <Materials isIncluded={quote.includesMaterials} />
          {quote.note ? <Fact icon="message-text-outline" text={quote.note} /> : null}
        </Column>
        <Divider />
        <PriceBreakdown price={quote} />
      </Card>
      <Column role="radiogroup" aria-label={t('quotes.checkout.method')}>
        <RowGroup>
          <RadioRow
            selected
            icon="credit-card-outline"
            tone="info"
            title={t('quotes.checkout.card')}
            subtitle={t(demo ? 'quotes.checkout.cardDemo' : 'quotes.checkout.cardHint')}
            onPress={() => {}}
          />
        </RowGroup>
      </Column>
      <Callout
        tone="brand"
        icon="shield-lock-outline"
        title={t('quotes.checkout.held')}
        text={t('quotes.checkout.heldHint', { hours: RELEASE_AFTER / HOUR })}
      />
    </>
  );
}

function NextStep({ quote, checkout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pending, obstacle, failure } = checkout;
  const amount = format.money(quote.totalMinor);
  const toQuotes = {
    title: t('quotes.checkout.toQuotes'),
    onPress: () => router.dismissTo(`/requests/${quote.requestId}`),
  };
  const failed = failure ? <Callout tone="danger" text={failure} /> : null;

  if (obstacle) {
    const refundNote = pending && t('quotes.checkout.refundNote');
    return (
      <>
        <Callout tone="warning" title={t(`quotes.checkout.gone.${obstacle}`)} text={refundNote} />
        <Button {...toQuotes} />
      </>
    );
  }
  if (checkout.isRevised) {
    return (
      <>
        <Callout
          tone="warning"
          title={t('quotes.checkout.revised')}
          text={t('quotes.checkout.revisedHint', { amount })}
        />
        <Button
          variant="tinted"
          title={t('quotes.checkout.useRevision')}
          onPress={checkout.agreeToRevision}
        />
        <Button variant="plain" {...toQuotes} />
      </>
    );
  }
  if (pending) {
    const hint =
      pending.expiresAt && t('quotes.checkout.pendingHint', { time: format.time(pending.expiresAt) });
    return (
      <Column gap="sm" role="status">
        <Callout icon="bank-outline" title={t('quotes.checkout.pending')} text={hint} />
        {pending.actionUrl ? (
          <Button
            icon="open-in-new"
            title={t('quotes.checkout.approve')}
            onPress={() => openURL(pending.actionUrl)}
          />
        ) : null}
        <Button variant="plain" {...toQuotes} />
      </Column>
    );
  }
  return (
    <>
      {failed}
      <Button
        icon="lock-outline"
        needsNetwork
        title={t('quotes.checkout.pay', { amount })}
        busy={checkout.isPaying}
        onPress={checkout.pay}
      />
    </>
  );
}

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const checkout = useCheckout();
  const category = checkout.query.data?.request.category;
  return (
    <RecordScreen
      query={checkout.query}
      header={<Header title={t('quotes.checkout.title')} subtitle={category && format.category(category)} />}
      footer={(quote) => <NextStep quote={quote} checkout={checkout} />}
    >
      {(quote) => <Order quote={quote} />}
    </RecordScreen>
  );
}
