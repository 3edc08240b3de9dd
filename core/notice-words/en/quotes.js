export default {
  request_nearby: 'New {{category}} request near you.',
  request_expired: 'Your {{category}} request has expired. You can post it again in one tap.',
  quote_received: 'New quote for {{category}}: {{totalMinor}} all in.',
  quote_revised: 'A quote for {{category}} was revised. It is now {{totalMinor}} all in.',
  quote_withdrawn: 'A quote of {{totalMinor}} for {{category}} was withdrawn.',
  quote_declined: 'Your {{category}} quote was not chosen.',
  quote_declined_expired: 'The {{category}} request that you quoted on has expired.',
  quote_declined_cancelled: 'The {{category}} request that you quoted on was cancelled.',
};
