// What the quotes screen shows when there is nothing to choose between: yet, or any more.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RepostButton } from '../requests/RepostButton';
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

export function NoQuotes({ request }) {
  const { t } = useTranslation();
  const isOpen = request.status === 'open';
  return (
    <Column>
      {isOpen && (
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
