const LOOKS = {
  new: { tone: 'lime', icon: 'tag-outline' },
  invited: { tone: 'lime', icon: 'account-heart-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  held: { tone: 'brand', icon: 'bank-transfer-in' },
  unconfirmed: { tone: 'warning', icon: 'pencil-outline' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  lapsed: { tone: 'warning', icon: 'clock-alert-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  accepted: { tone: 'brand', icon: 'check' },
  lost: { tone: 'neutral', icon: 'close' },
  booked: { tone: 'neutral', icon: 'lock-outline' },
  expired: { tone: 'neutral', icon: 'clock-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

function nameOf({ status, myQuote, lostOn, isInvited, isHeld }) {
  if (myQuote?.status === 'accepted' && status === 'booked') return 'accepted';
  if (myQuote?.status === 'withdrawn') return 'withdrawn';
  if (lostOn || (myQuote && status === 'booked')) return 'lost';
  if (status !== 'open') return status;
  if (!myQuote) return isInvited ? 'invited' : 'new';
  if (myQuote.isLapsed) return 'lapsed';
  if (myQuote.isPaused) return 'paused';
  if (myQuote.isUnconfirmed) return 'unconfirmed';
  return isHeld ? 'held' : 'sent';
}

// What has become of a request and of this provider's quote on it: `{ name, tone, icon }`.
export function standingOf(lead) {
  const name = nameOf(lead);
  return { name, ...LOOKS[name] };
}
