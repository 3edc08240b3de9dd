import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { useDraft } from '../../hooks/useDraft';
import { bookingRecord } from '../../services/api/bookings';
import { Button, Callout, Header, RecordScreen, Screen } from '../ui';
import { NotFound } from '../ui/Failures';

// Draws `Form` once the route's booking is there.
export function WithBooking({ Form }) {
  const { id } = useLocalSearchParams();
  const query = useRecord(bookingRecord(id));
  if (query.error?.status === 404) return <NotFound />;
  return query.data ? <Form booking={query.data} /> : <RecordScreen query={query} header={<Header />} />;
}

// A draft about a booking. `send.run()` calls `write(draft, options)`, and then returns to the booking.
export function useBookingForm(booking, name, initial, { write, success }) {
  const { draft, update, send: sendDraft, isReady } = useDraft(`${name}:${booking.id}`, initial);
  const send = useAction(() => sendDraft((options) => write(draft, options)), {
    inlineError: true,
    success,
    onSuccess: () => router.dismissTo(`/bookings/${booking.id}`),
  });

  function change(fields) {
    if (send.error) send.reset();
    update(fields);
  }
  return { draft, change, isReady, send };
}

// `isPossible` is false once the booking has moved on. What was typed stays in sight.
export function BookingForm({ booking, form: { send, isReady }, isPossible, title, submit, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isTooLate = !isPossible && !send.isBusy && !send.isDone;
  const problem = isTooLate ? t('bookings.detail.movedOn') : send.errorText;
  const footer = (
    <>
      {problem ? <Callout tone="danger" text={problem} /> : null}
      <Button busy={send.isBusy} disabled={isTooLate} needsNetwork {...submit} />
    </>
  );
  return (
    <Screen header={<Header title={title} subtitle={format.category(booking.category)} />} footer={footer}>
      {isReady && children}
    </Screen>
  );
}
