import { bookingActions, EARLIEST_START } from '@greenstoop/core/booking-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { Button, Fact } from '../ui';

// The provider's next step on a booking whose visit is still to come or under way.
export function WorkButton({ booking, ask, small }) {
  const { t } = useTranslation();
  const format = useFormat();
  const step = booking.status === 'confirmed' ? 'start' : 'complete';
  const isEarly = !bookingActions(booking, 'provider', useNow()).includes(step);
  const from = { when: format.dateTime(booking.startableAt), span: format.duration(EARLIEST_START) };
  return (
    <>
      {isEarly && <Fact icon="lock-clock" text={t('provider.tooEarly', from)} />}
      <Button
        title={t(`bookings.steps.${step}.action`)}
        icon={step === 'start' ? 'play-outline' : 'check'}
        small={small}
        disabled={isEarly}
        needsNetwork
        onPress={() => ask(step, booking)}
      />
    </>
  );
}
