export default {
  booking_held:
    '{{category}}: your quote was chosen. Keep its time free while the transfer comes, until {{expiresAt}}.',
  booking_hold_ended: '{{category}}: your time is no longer held for a transfer.',
  booking_confirmed: '{{category}} is booked and paid for. Arrival from: {{windowStart}}.',
  booking_started: '{{category}}: your provider has started the job.',
  booking_completed:
    '{{category}}: the job is done. Release the payment, or raise an issue by {{releaseAt}}.',
  booking_released: '{{category}}: the payment of {{earnedMinor}} has been released.',
  booking_disputed: '{{category}}: the customer raised an issue, and the payment is frozen. Give your side.',
  booking_answered: '{{category}}: the provider has answered your issue.',
  booking_settled:
    '{{category}}: our team has decided on {{earnedMinor}} for the provider and {{refundedMinor}} back to the customer.',
  booking_cancelled:
    '{{category}}: the booking was cancelled. All {{refundedMinor}} goes back to the customer.',
  booking_provider_left:
    '{{category}}: your provider’s account was suspended or closed mid-job. Your money is still held: raise an issue and our team will settle it.',
  booking_no_show:
    '{{category}}: the cancelled booking counts as a no-show on your profile. You can contest it.',
  booking_no_show_decided_upheld: '{{category}}: our team has let the no-show stand.',
  booking_no_show_decided_overturned: '{{category}}: the no-show has been taken off your profile.',
  booking_reviewed: '{{category}}: a customer rated your work {{stars}} out of 5.',
  booking_review_replied: '{{category}}: the provider replied to your review.',
  booking_review_removed: '{{category}}: our team has removed the review.',
  booking_review_kept: '{{category}}: our team has let the review that you reported stand.',
  proposal_made_window:
    '{{category}}: a new arrival time is proposed, from {{windowStart}}. Accept or decline it.',
  proposal_made_extra: '{{category}}: the provider proposes an extra of {{totalMinor}}. Pay or decline it.',
  proposal_accepted_window: '{{category}}: the new time is agreed. Arrival from: {{windowStart}}.',
  proposal_accepted_extra: '{{category}}: the customer has paid your extra.',
  proposal_declined_window: '{{category}}: the new time was declined, so the booked one stands.',
  proposal_declined_extra: '{{category}}: the customer declined your extra.',
  proposal_withdrawn_window: '{{category}}: the proposed time was withdrawn.',
  proposal_withdrawn_extra: '{{category}}: the provider withdrew the extra.',
  proposal_lapsed_window: '{{category}}: the proposed time has lapsed without an answer.',
  proposal_lapsed_extra: '{{category}}: the proposed extra has lapsed unpaid.',
  payment_failed: '{{category}}: your payment of {{amountMinor}} was declined. You have not been charged.',
  payment_lapsed: '{{category}}: your payment of {{amountMinor}} was not approved in time.',
  payment_lapsed_transfer:
    '{{category}}: your transfer of {{amountMinor}} did not arrive in time. If you have sent it, it is not lost.',
  payment_stopped:
    '{{category}}: what you were paying {{amountMinor}} for has changed, so the payment was stopped.',
  payment_received: '{{category}}: your transfer of {{amountMinor}} has arrived.',
  payment_unmatched:
    '{{category}}: {{receivedMinor}} has arrived, but late or not as the amount due. Our team will book it or refund it.',
  payment_returned: '{{category}}: {{amountMinor}} that you paid could not be used, and goes back to you.',
  refund_needs_account: '{{category}}: add a payout account, so that we can refund {{amountMinor}}.',
  refund_sent: '{{category}}: {{amountMinor}} has been refunded.',
  refund_failed:
    '{{category}}: your refund of {{amountMinor}} did not go through. Our team will put it right.',
};
