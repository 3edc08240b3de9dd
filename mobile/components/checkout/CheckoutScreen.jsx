import { RELEASE_AFTER } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { windowFit } from '@greenstoop/core/windows.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useCheckout } from '../../hooks/checkout/useCheckout';
import { MethodChoice } from '../payments/MethodChoice';
import { PaymentProgress } from '../payments/PaymentProgress';
import { ProviderLine } from '../quotes/ProviderLine';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { Arrival, Materials, Note, Work } from '../terms/QuoteFacts';
import { Revision } from '../terms/Revision';
import { Shortfalls } from '../terms/Shortfalls';
import { Callout, Card, Column, Divider, Fact, Header, RecordScreen } from '../ui';
import { NextStep } from './NextStep';

function Order({ quote, earlierTerms }) {
  const { t } = useTranslation();
  const { request } = quote;
  return (
    <Card>
      <ProviderLine quote={quote} />
      {earlierTerms && <Revision before={earlierTerms} after={quote} tasks={request.tasks} />}
      <Shortfalls quote={quote} request={request} />
      <Column gap="xs">
        <Arrival quote={quote} fit={windowFit(quote, request)} />
        {request.address && <Fact icon="map-marker-outline" text={request.address.line} numberOfLines={2} />}
        <Work terms={quote} />
        {!quote.shortfalls.includes('no_materials') && <Materials isIncluded={quote.includesMaterials} />}
        <Note text={quote.note} />
      </Column>
      <Divider />
      <PriceBreakdown
        price={quote}
        totalLabel={quote.kind === 'visit' ? t('checkout.visitTotal') : undefined}
      />
    </Card>
  );
}

function WayToPay({ checkout: { way, holdEnd } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const until = format.dateTime(format.iso(holdEnd));
  return (
    <>
      <MethodChoice way={way} transferHint={t('checkout.transfer.holds', { until })} />
      <Callout
        tone="brand"
        icon="shield-lock-outline"
        title={t('checkout.held')}
        text={t('checkout.heldHint', { hours: RELEASE_AFTER / HOUR })}
      />
    </>
  );
}

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const checkout = useCheckout();
  const { query, payment, obstacle } = checkout;
  const category = query.data?.request.category;
  const isPending = payment?.status === 'pending';

  // The steps of a payment appear at the top, which the choice of a method may have scrolled away.
  const scroller = useRef(null);
  useEffect(() => {
    if (isPending) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isPending]);

  return (
    <RecordScreen
      query={query}
      scrollRef={scroller}
      header={<Header title={t('checkout.title')} subtitle={category && format.category(category)} />}
      footer={(quote) => <NextStep quote={quote} checkout={checkout} />}
    >
      {(quote) => (
        <>
          {payment && !(isPending && obstacle) && <PaymentProgress payment={payment} Frame={Card} />}
          <Order quote={quote} earlierTerms={checkout.earlierTerms} />
          {!isPending && !obstacle && <WayToPay checkout={checkout} />}
        </>
      )}
    </RecordScreen>
  );
}
