// Which of a user's notices are worth an e-mail or a text.
import { noticeGroup, OUTSIDE_APP } from '#core/notice-groups.js';

const NEW_QUOTES = ['quote_received', 'quote_revised', 'quote_confirmed'];

const NEED_ACTION = {
  request: ['invited', 'changed', 'passed'],
  quote: ['received', 'revised', 'confirmed', 'paused'],
  message: ['received'],
  proposal: ['made', 'accepted', 'declined'],
  booking: ['held', 'confirmed', 'cancelled', 'completed', 'disputed', 'settled', 'no_show', 'provider_left'],
  payment: ['failed', 'lapsed', 'stopped', 'unmatched'],
  refund: ['needs_account'],
  pickup: ['unclaimed', 'slot_offer', 'expired', 'day_closed', 'series_skipped', 'series_paused'],
};

export function needsAction(type) {
  const [subject, ...event] = type.split('_');
  return Boolean(NEED_ACTION[subject]?.includes(event.join('_')));
}

const subjectOf = ({ id, payload: { threadId, proposalId, quoteId, pickupId, bookingId } }) =>
  threadId ?? proposalId ?? quoteId ?? pickupId ?? bookingId ?? id;

// Later news replaces earlier news of the same thing: a collector has accepted, a quote was withdrawn.
const latestOfEach = (oldestFirst) => [
  ...new Map(oldestFirst.map((notice) => [subjectOf(notice), notice])).values(),
];

const isNewQuote = ({ type }) => NEW_QUOTES.includes(type);

// `notices` are the user's recent ones, oldest first.
export function pressingAmong(notices, mutedGroups) {
  if (mutedGroups.includes(OUTSIDE_APP)) return [];
  // Whoever was told of quotes and has not looked yet needs no word of each further one.
  const toldOfQuotes = notices
    .filter((notice) => isNewQuote(notice) && notice.sentAt && !notice.readAt)
    .map(({ payload }) => payload.requestId);
  return latestOfEach(notices).filter(
    (notice) =>
      needsAction(notice.type) &&
      !notice.readAt &&
      !notice.sentAt &&
      !mutedGroups.includes(noticeGroup(notice.type)) &&
      !(isNewQuote(notice) && toldOfQuotes.includes(notice.payload.requestId)),
  );
}

// Several quotes on one request make one line.
export function gatherQuotes(notices) {
  const quotesOn = (requestId) =>
    notices.filter((notice) => isNewQuote(notice) && notice.payload.requestId === requestId);
  return notices.flatMap((notice) => {
    const { requestId, category } = notice.payload;
    const quotes = isNewQuote(notice) ? quotesOn(requestId) : [];
    if (quotes.length < 2) return [notice];
    if (notice !== quotes[0]) return [];
    return [{ type: 'quotes_gathered', payload: { requestId, category, count: quotes.length } }];
  });
}
