import { RELEASE_AFTER, hasMissedWindow, isNoShow } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { takeBookingStep } from '../../services/api/bookings';
import { serverNow } from '../../services/api/config';
import { ConfirmSheet } from '../ui';

// What a cancellation costs depends on who cancels, and on whether it makes a no-show.
function cancelContext(booking, role) {
  if (hasMissedWindow(booking, serverNow())) return `${role}Late`;
  return isNoShow(booking, role, serverNow()) ? 'afterExtra' : role;
}

// `ask(step, booking)` opens the confirmation of a step, whose figures follow that booking among `bookings`.
// Draw `sheet` where it outlasts the step's button.
export function useBookingSteps(bookings) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const [{ step, asked, isOpen }, setQuestion] = useState({});
  const close = () => setQuestion((question) => ({ ...question, isOpen: false }));

  const action = useAction((id) => takeBookingStep(id, step), {
    inlineError: true,
    success: step && t(`bookings.steps.${step}.done`),
    onSuccess: close,
  });

  function ask(nextStep, booking) {
    action.reset();
    setQuestion({ step: nextStep, asked: booking, isOpen: true });
  }

  if (!step) return { ask, sheet: null };

  const booking = bookings.find(({ id }) => id === asked.id) ?? asked;
  const figures = {
    total: format.money(booking.amountMinor),
    price: format.money(booking.priceMinor),
    hours: RELEASE_AFTER / HOUR,
    context: step === 'cancel' ? cancelContext(booking, role) : undefined,
  };
  const sheet = (
    <ConfirmSheet
      visible={isOpen}
      title={t(`bookings.steps.${step}.question`)}
      text={t(`bookings.steps.${step}.text`, figures)}
      confirmTitle={t(`bookings.steps.${step}.confirm`, figures)}
      danger={step === 'cancel'}
      busy={action.isBusy}
      error={action.errorText}
      onClose={close}
      onConfirm={() => action.run(booking.id)}
    />
  );
  return { ask, sheet };
}
