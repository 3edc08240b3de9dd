import { RELEASE_AFTER } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { windowFit } from '@greenstoop/core/windows.js';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useCheckout } from '../../hooks/checkout/useCheckout';
import { useIsCramped } from '../../hooks/useIsCramped';
import { ProviderLine } from '../quotes/ProviderLine';
import { Arrival, Materials, Note } from '../terms/QuoteFacts';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { Button, Callout, Card, Column, Divider, Fact, Header, ListRow, RecordScreen, RowGroup } from '../ui';

function Order({ quote }) {
  const { t } = useTranslation();
  const { demo } = useConfig();
  return (
    <>
      <Card>
        <ProviderLine quote={quote} />
        <Column gap="xs">
          <Arrival quote={quote} fit={windowFit(quote, quote.request)} />
          <Fact icon="map-marker-outline" text={quote.request.address.line} numberOfLines={2} />
          <Materials isIncluded={quote.includesMaterials} />
          <Note text={quote.note} />
        </Column>
        <Divider />
        <PriceBreakdown price={quote} />
      </Card>
      <RowGroup>
        <ListRow
          icon="credit-card-outline"
          tone="info"
          title={t('checkout.card')}
          subtitle={t(demo ? 'checkout.cardDemo' : 'checkout.cardHint')}
        />
      </RowGroup>
      <Callout
        tone="brand"
        icon="shield-lock-outline"
        title={t('checkout.held')}
        text={t('checkout.heldHint', { hours: RELEASE_AFTER / HOUR })}
      />
    </>
  );
}

function NextStep({ quote, checkout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasRoom = !useIsCramped();
  const { pending, obstacle, failure } = checkout;
  const amount = format.money(quote.totalMinor);
  const toQuotes = {
    title: t('checkout.toQuotes'),
    onPress: () => router.dismissTo(`/requests/${quote.requestId}`),
  };

  if (obstacle) {
    const refundNote = pending && t('checkout.refundNote');
    return (
      <>
        <Callout tone="warning" title={t(`checkout.gone.${obstacle}`)} text={refundNote} />
        <Button {...toQuotes} />
      </>
    );
  }
  // Under large text this says less, so that the new terms stay in sight above it.
  if (checkout.isRevised) {
    return (
      <>
        <Callout
          tone="warning"
          title={t('checkout.revised')}
          text={hasRoom && t('checkout.revisedHint', { amount })}
        />
        <Button variant="tinted" title={t('checkout.useRevision')} onPress={checkout.agreeToRevision} />
        {hasRoom && <Button variant="plain" {...toQuotes} />}
      </>
    );
  }
  if (pending) {
    const hint = pending.expiresAt && t('checkout.pendingHint', { time: format.time(pending.expiresAt) });
    return (
      <Column gap="sm" role="status">
        <Callout icon="bank-outline" title={t('checkout.pending')} text={hint} />
        {pending.actionUrl ? (
          <Button
            icon="open-in-new"
            title={t('checkout.approve')}
            onPress={() => openURL(pending.actionUrl)}
          />
        ) : null}
        <Button variant="plain" {...toQuotes} />
      </Column>
    );
  }
  return (
    <>
      {failure ? <Callout tone="danger" text={failure} /> : null}
      <Button
        icon="lock-outline"
        needsNetwork
        title={t('checkout.pay', { amount })}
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
      header={<Header title={t('checkout.title')} subtitle={category && format.category(category)} />}
      footer={(quote) => <NextStep quote={quote} checkout={checkout} />}
    >
      {(quote) => <Order quote={quote} />}
    </RecordScreen>
  );
}
