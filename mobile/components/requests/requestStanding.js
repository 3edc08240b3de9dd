const LOOKS = {
  paying: { tone: 'info', icon: 'timer-sand' },
  needsAddress: { tone: 'warning', icon: 'map-marker-off-outline' },
  quoted: { tone: 'lime', icon: 'scale-balance' },
  waiting: { tone: 'warning', icon: 'timer-sand' },
  passed: { tone: 'warning', icon: 'clock-alert-outline' },
  open: { tone: 'warning', icon: 'timer-sand' },
};

function nameOf({ status, pendingPayment, address, quoteCount, waitingCount, windowEnd }, now) {
  if (status !== 'open') return status;
  if (pendingPayment) return 'paying';
  if (!address) return 'needsAddress';
  if (quoteCount) return 'quoted';
  if (waitingCount) return 'waiting';
  return Date.parse(windowEnd) <= now ? 'passed' : 'open';
}

// Where a resident's request stands: `{ name, tone, icon }`.
export function requestStanding(request, now) {
  const name = nameOf(request, now);
  return { name, ...LOOKS[name] };
}
