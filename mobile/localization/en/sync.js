export default {
  deletionMade: 'Deletion requested. Sign in within 30 days if you change your mind.',
  errors: {
    lost: 'We did not hear back, so this may or may not have gone through. We will tell you as soon as we know.',
    notMade: 'That did not go through, and nothing has changed. You can try again.',
    repeated:
      'Your earlier try did go through, so this one was not sent. Confirm again only if you want both.',
  },
  outcomes: {
    unknown: 'We do not know yet whether your {{what}} went through. We will tell you here.',
    made: 'Your {{what}} went through.',
    not_made: 'Your {{what}} did not go through. Nothing has changed.',
    refused: 'Your {{what}} did not go through. {{why}}',
    forgotten: 'We can no longer tell whether your {{what}} went through. Check before you repeat it.',
  },
  subjects: {
    withdrawal: 'withdrawal',
    cashOut: 'cash-out',
    donation: 'donation',
    voucher: 'voucher purchase',
    payment: 'payment',
    pickup: 'pickup booking',
    request: 'request for quotes',
    quote: 'quote',
    post: 'post',
    cancellation: 'cancellation',
    deletion: 'deletion request',
    change: 'last change',
  },
};
