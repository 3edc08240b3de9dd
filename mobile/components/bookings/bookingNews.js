// What on this booking waits for the reader, or has gone wrong.
export function bookingNews({ proposals, actions, refundStatus }, role, t) {
  const toAnswer = proposals.filter(({ status, proposedBy }) => status === 'open' && proposedBy !== role);
  const isRefundStuck = role === 'resident' && ['failed', 'needs_account'].includes(refundStatus);
  return [
    ...toAnswer.map(({ kind }) => t(`bookings.${kind}.received`)),
    actions.includes('answer') && t('bookings.issue.answer.action'),
    isRefundStuck && t(`bookings.refund.${refundStatus}`),
  ].filter(Boolean);
}
