import { RELEASE_AFTER } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { toMs } from '@greenstoop/core/windows.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { bookingRecord, takeBookingStep } from '../../services/api/bookings';
import { serverNow } from '../../services/api/config';
import { storeRecord } from '../../services/api/queries';
import { ConfirmSheet, ReasonSheet } from '../ui';

// What a cancellation costs depends on who cancels, and on whether the arrival window is over.
const cancelContext = (booking, role) => (serverNow() > toMs(booking.windowEnd) ? `${role}Late` : role);

// `ask(step, booking)` opens the confirmation of a step. Draw `sheet` where it outlasts the step's button.
export function useBookingSteps() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const [{ step, booking, isOpen }, setQuestion] = useState({});
  const close = () => setQuestion((asked) => ({ ...asked, isOpen: false }));

  const action = useAction((input) => takeBookingStep(booking.id, step, input), {
    inlineError: true,
    success: step && t(`bookings.steps.${step}.done`),
    onSuccess(changed) {
      storeRecord(bookingRecord(changed.id), changed);
      close();
    },
  });

  function ask(nextStep, onBooking) {
    action.reset();
    setQuestion({ step: nextStep, booking: onBooking, isOpen: true });
  }

  if (!step) return { ask, sheet: null };

  const figures = {
    total: format.money(booking.amountMinor),
    price: format.money(booking.priceMinor),
    hours: RELEASE_AFTER / HOUR,
    context: step === 'cancel' ? cancelContext(booking, role) : undefined,
  };
  const shared = {
    visible: isOpen,
    title: t(`bookings.steps.${step}.question`),
    text: t(`bookings.steps.${step}.text`, figures),
    confirmTitle: t(`bookings.steps.${step}.confirm`, figures),
    danger: ['cancel', 'dispute'].includes(step),
    busy: action.isBusy,
    error: action.errorText,
    onClose: close,
  };
  const sheet =
    step === 'dispute' ? (
      <ReasonSheet
        {...shared}
        placeholder={t('bookings.steps.dispute.example')}
        onConfirm={({ note }) => action.run({ reason: note })}
      />
    ) : (
      <ConfirmSheet {...shared} onConfirm={action.run} />
    );
  return { ask, sheet };
}
