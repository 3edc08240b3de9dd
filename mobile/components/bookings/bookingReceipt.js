// What was paid for a booking, for its screen and its printed receipt.

const paidExtras = ({ proposals }) =>
  proposals.filter(({ kind, status }) => kind === 'extra' && status === 'accepted');

export const priceLines = (booking, { t }) => [
  { label: t('terms.price.quote'), amountMinor: booking.priceMinor - booking.extraMinor },
  ...paidExtras(booking).map(({ note, extraMinor }) => ({
    label: note ? t('bookings.extra.line', { note }) : t('bookings.extra.name'),
    amountMinor: extraMinor,
  })),
];

export const refundRow = ({ refundStatus, refundedMinor }, { t, format }) => ({
  label: t(`bookings.refund.${refundStatus}`),
  value: format.money(-refundedMinor),
});

// Gives what utils/printable takes. Dates carry their year, since paper outlives "Tomorrow".
export function receiptOf(booking, words) {
  const { t, format } = words;
  const fact = (name, value) => ({ label: t(`bookings.receipt.${name}`), value });
  const sum = (label, amountMinor) => ({ label, value: format.money(amountMinor) });
  const dated = (time) => `${time.slice(0, 10)} ${format.time(time)}`;
  const extras = paidExtras(booking).map(({ payment, endedAt, totalMinor }) => [
    payment.method,
    endedAt,
    totalMinor,
  ]);
  const firstMinor = extras.reduce((left, [, , totalMinor]) => left - totalMinor, booking.amountMinor);
  const charges = [[booking.paymentMethod, booking.createdAt, firstMinor], ...extras];

  return {
    title: t('bookings.receipt.title'),
    reference: t('pickup.receipt.reference', { number: booking.id.slice(-6).toUpperCase() }),
    blocks: [
      {
        heading: format.category(booking.category),
        rows: [
          ...['resident', 'provider'].map((role) =>
            fact(role, booking[role].name ?? t('bookings.formerUser')),
          ),
          ...(booking.address ? [fact('address', booking.address.line)] : []),
          fact('date', dated(booking.startedAt ?? booking.windowStart)),
        ],
        remark: booking.description,
      },
      {
        rows: [
          ...priceLines(booking, words).map(({ label, amountMinor }) => sum(label, amountMinor)),
          sum(t('terms.price.fee'), booking.feeMinor),
          sum(t('terms.price.tax'), booking.taxMinor),
          sum(t('terms.price.total'), booking.amountMinor),
        ],
      },
      {
        rows: [
          ...charges.map(([method, at, amountMinor]) =>
            sum(t(`bookings.receipt.paid.${method}`, { date: dated(at) }), amountMinor),
          ),
          fact('reference', booking.paymentRef),
          ...(booking.refundStatus ? [refundRow(booking, words)] : []),
        ],
      },
    ],
  };
}
