// What the quotes screen says of the request itself.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { editRequest, editVisit } from '../requests/editing';
import { RepostButton } from '../requests/RepostButton';
import { requestStanding } from '../requests/requestStanding';
import { Button, Callout, Card, Column, Divider, EmptyState } from '../ui';
import { RequestFacts, RequestReach } from './RequestDetails';

const CLOSED_LOOKS = {
  booked: { tone: 'brand' },
  expired: { tone: 'neutral', icon: 'timer-sand-complete' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function ClosedNotice({ request: { status } }) {
  const { t } = useTranslation();
  return (
    <Callout
      {...CLOSED_LOOKS[status]}
      title={t(`quotes.closed.${status}`)}
      text={t(status === 'booked' ? 'quotes.closed.bookedHint' : 'quotes.closed.repostHint')}
    />
  );
}

// What an open request needs from its resident, if anything.
export function OpenNotice({ request, quotes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, tone, icon } = requestStanding(request, useNow());
  const { id, pendingPayment: payment } = request;
  if (!['paying', 'needsAddress', 'passed'].includes(name)) return null;

  const figures = payment && {
    context: payment.method,
    name: quotes.find((quote) => quote.id === payment.quoteId)?.providerName ?? '',
    amount: format.money(payment.amountMinor),
    time: format.dateTime(payment.expiresAt),
  };
  return (
    <Callout
      tone={tone}
      icon={icon}
      title={t(`requests.status.${name}`)}
      text={t(`quotes.needs.${name}`, { ...figures })}
    >
      <Button
        small
        title={t(`quotes.needs.${name}Action`)}
        onPress={() => (payment ? router.push(`/checkout/${payment.quoteId}`) : editVisit(id))}
      />
    </Callout>
  );
}

export function NoQuotes({ request }) {
  const { t } = useTranslation();
  const isOpen = request.status === 'open';
  const isWaiting = requestStanding(request, useNow()).name === 'open';
  return (
    <Column>
      {isWaiting && (
        <EmptyState
          icon="message-badge-outline"
          title={t('quotes.waiting.title')}
          hint={t(request.providerCount ? 'quotes.waiting.hint' : 'quotes.waiting.nobodyHint')}
        />
      )}
      <Card>
        {isOpen && <RequestReach request={request} color="text" />}
        {isOpen && <Divider />}
        <RequestFacts request={request} />
        {isOpen && (
          <Button
            small
            variant="tinted"
            icon="pencil-outline"
            title={t('requests.edit.title')}
            onPress={() => editRequest(request.id)}
          />
        )}
      </Card>
    </Column>
  );
}

export function NextStep({ request: { id, status, bookingId, repostId } }) {
  const { t } = useTranslation();
  return status === 'booked' ? (
    <Button title={t('quotes.closed.seeBooking')} onPress={() => router.push(`/bookings/${bookingId}`)} />
  ) : (
    <RepostButton title={t('quotes.closed.repost')} requestId={id} repostId={repostId} go={router.replace} />
  );
}
