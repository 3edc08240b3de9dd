import { limits } from '@greenstoop/core/limits.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { propose } from '../../services/api/bookings';
import { toInstants } from '../../services/api/calendar';
import { ARRIVAL_SLOTS } from '../../utils/arrivalSlots';
import { dayOf, daysAfter, minutesOf, windowOn } from '../../utils/wallClock';
import { WindowPicker } from '../calendar/WindowPicker';
import { Callout, TextField } from '../ui';
import { BookingForm, WithBooking, useBookingForm } from './BookingForm';

// The slot of the booked hour, on the day after the booked one.
function dayLater({ windowStart }, today) {
  const slot = ARRIVAL_SLOTS.find(({ until }) => minutesOf(windowStart) < until * 60) ?? ARRIVAL_SLOTS[0];
  return windowOn(daysAfter([dayOf(windowStart), today].sort()[1], 1), slot.from * 60, slot.until * 60);
}

function NewTimeForm({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const initial = { window: dayLater(booking, format.today()), note: '' };
  const form = useBookingForm(booking, 'window', initial, {
    write: async ({ window, note }, options) =>
      propose(booking.id, { ...(await toInstants(window)), note }, options),
    success: t('bookings.proposal.sent'),
  });
  const { window, note } = form.draft;
  const wordsFor = ({ windowStart, windowEnd }) => ({ window: format.window(windowStart, windowEnd) });

  return (
    <BookingForm
      booking={booking}
      form={form}
      isPossible={booking.mayPropose.includes('window')}
      title={t('bookings.window.action')}
      submit={{ title: t('bookings.window.send', wordsFor(window)), onPress: form.send.run }}
    >
      <Callout
        icon="calendar-check-outline"
        title={t('bookings.window.current', wordsFor(booking))}
        text={t('bookings.window.hint')}
      />
      <WindowPicker
        label={t('bookings.window.field')}
        dayCount={7}
        presets={ARRIVAL_SLOTS}
        value={window}
        onChange={(picked) => form.change({ window: picked })}
      />
      <TextField
        label={t('common.reason')}
        optional
        multiline
        maxLength={limits.note}
        value={note}
        onChangeText={(typed) => form.change({ note: typed })}
      />
    </BookingForm>
  );
}

export default function NewTimeScreen() {
  return <WithBooking Form={NewTimeForm} />;
}
