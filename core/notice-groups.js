// A notice's type starts with its subject, which decides the switch in Settings that silences it.
const GROUP_BY_SUBJECT = {
  pickup: 'pickups',
  nearby: 'nearby',
  message: 'messages',
  quote: 'services',
  request: 'services',
  booking: 'services',
  proposal: 'services',
  payment: 'money',
  payout: 'money',
  refund: 'money',
  challenge: 'community',
  post: 'community',
};

// Silenced, it keeps every notice out of the user's e-mail and texts.
export const OUTSIDE_APP = 'outside';

export const NOTICE_GROUPS = [...new Set(Object.values(GROUP_BY_SUBJECT)), OUTSIDE_APP];

// Undefined for notices about the account itself, which cannot be silenced.
export const noticeGroup = (type) => GROUP_BY_SUBJECT[type.split('_')[0]];
