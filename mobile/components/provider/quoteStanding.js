const LOOKS = {
  new: { tone: 'lime', icon: 'tag-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  lapsed: { tone: 'warning', icon: 'clock-alert-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  accepted: { tone: 'brand', icon: 'check' },
  booked: { tone: 'neutral', icon: 'close' },
  expired: { tone: 'neutral', icon: 'clock-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

function nameOf({ status, myQuote }) {
  if (myQuote?.status === 'accepted' && status === 'booked') return 'accepted';
  if (status !== 'open') return status;
  if (!myQuote) return 'new';
  return myQuote.isLapsed ? 'lapsed' : myQuote.status;
}

// What has become of a request and of this provider's quote on it: `{ name, tone, icon }`.
export function standingOf(lead) {
  const name = nameOf(lead);
  return { name, ...LOOKS[name] };
}
