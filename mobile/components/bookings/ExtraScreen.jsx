import { limits } from '@greenstoop/core/limits.js';
import { parseMoney } from '@greenstoop/core/money.js';
import { priceQuote } from '@greenstoop/core/quote-pricing.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { propose } from '../../services/api/bookings';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { TaskList } from '../terms/TaskList';
import { Callout, Card, Text, TextField } from '../ui';
import { BookingForm, WithBooking, useBookingForm } from './BookingForm';

function readExtra(typed, { minorDigits, currency }) {
  const parsed = parseMoney(typed, minorDigits, currency);
  if (parsed.value === 0) return { error: 'negative' };
  return parsed.value > limits.amountMinor ? { error: 'too_large' } : parsed;
}

function ExtraForm({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const config = useConfig();
  const [wasTried, setTried] = useState(false);
  const form = useBookingForm(
    booking,
    'extra',
    { price: '', note: '' },
    {
      write: ({ price, note }, options) =>
        propose(booking.id, { extraMinor: readExtra(price, config).value, note }, options),
      success: t('bookings.proposal.sent'),
    },
  );
  const { price, note } = form.draft;
  const { value: extraMinor, error } = readExtra(price, config);
  const hasReason = note.trim() !== '';

  function submit() {
    setTried(true);
    if (extraMinor && hasReason) form.send.run();
  }

  return (
    <BookingForm
      booking={booking}
      form={form}
      isPossible={booking.mayPropose.includes('extra')}
      title={t('bookings.extra.action')}
      submit={{ title: t('bookings.extra.send'), onPress: submit }}
    >
      <Callout text={t(`bookings.extra.rule.${booking.kind}`)} />
      <TextField
        label={t('bookings.extra.reason')}
        multiline
        maxLength={limits.note}
        error={wasTried && !hasReason && 'empty'}
        value={note}
        onChangeText={(typed) => form.change({ note: typed })}
      />
      <Card>
        <TextField
          label={t('bookings.extra.price')}
          unit={format.currencySign}
          inputMode="decimal"
          maxLength={20}
          error={(wasTried || error !== 'empty') && error}
          value={price}
          onChangeText={(typed) => form.change({ price: typed })}
        />
        {extraMinor > 0 && (
          <PriceBreakdown
            price={priceQuote(extraMinor, config.settings)}
            lines={[{ label: t('bookings.extra.youReceive'), amountMinor: extraMinor }]}
            totalLabel={t('bookings.extra.theyPay')}
          />
        )}
      </Card>
      {booking.kind === 'fixed' && booking.tasks.length > 0 && (
        <Card gap="sm">
          <Text variant="strong">{t('bookings.extra.covered')}</Text>
          <TaskList tasks={booking.tasks} leftOut={booking.leftOutTasks} />
        </Card>
      )}
    </BookingForm>
  );
}

export default function ExtraScreen() {
  return <WithBooking Form={ExtraForm} />;
}
