import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { printDocument } from '../../services/documents';
import { printable } from '../../utils/printable';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import { Button, Card, Section, ValueRow } from '../ui';
import { priceLines, receiptOf, refundRow } from './bookingReceipt';

export function BookingPayment({ booking }) {
  const { t } = useTranslation();
  const words = { t, format: useFormat() };
  const { role } = useUser();
  const print = useAction(() => printDocument(printable(receiptOf(booking, words))), { refresh: false });
  return (
    <Section title={t('bookings.detail.payment')}>
      <Card gap="sm">
        <PriceBreakdown
          price={booking}
          lines={priceLines(booking, words)}
          totalLabel={t(`bookings.detail.paidBy.${role}`)}
        />
        {booking.refundStatus && <ValueRow {...refundRow(booking, words)} />}
        <Button
          title={t('bookings.receipt.print')}
          icon="printer-outline"
          variant="tinted"
          small
          busy={print.isBusy}
          onPress={print.run}
        />
      </Card>
    </Section>
  );
}
