// A pickup, booking or request is held in several answers: its own, two lists and Home. Whichever of them is
// asked last has the truth, and the others follow it without waiting for the server.
import { findAnswers, queryClient } from '../cache';

const HOME = '/home';

const by = (timeOf) => (a, b) => Date.parse(timeOf(a)) - Date.parse(timeOf(b));
const NEAREST_DOOR = ['arrived', 'en_route'];
const urgency = ({ status }) => NEAREST_DOOR.concat(status).indexOf(status);
const soonestPickup = by(({ slotStart, createdAt }) => slotStart ?? createdAt);
const oldest = by(({ createdAt }) => createdAt);

// In its place if it is there, and otherwise in order.
function placed(items, record, order) {
  const isThere = items.some(({ id }) => id === record.id);
  return isThere
    ? items.map((item) => (item.id === record.id ? record : item))
    : [record, ...items].sort(order);
}

const without = (items, { id }) => items.filter((item) => item.id !== id);

const amongActive = (items, { family, record }) =>
  family.isActive(record) ? placed(items, record, family.order) : without(items, record);

const listedOnHome = (field) => ({
  onHome: (home) => home[field],
  intoHome: (home, news) => ({ [field]: amongActive(home[field], news).slice(0, 3) }),
});

const FAMILIES = [
  {
    path: '/pickups',
    isActive: ({ endedAt }) => !endedAt,
    order: soonestPickup,
    onHome: ({ nextPickup, lastPickup }) => [nextPickup, lastPickup].filter(Boolean),
    intoHome({ nextPickup, lastPickup }, news) {
      const isLast = !lastPickup || lastPickup.id === news.record.id || oldest(lastPickup, news.record) < 0;
      const others = nextPickup?.id === news.record.id ? savedActive(news.family) : [];
      const known = nextPickup ? [nextPickup, ...without(others, nextPickup)] : [];
      const [lead] = amongActive(known, news).sort((a, b) => urgency(a) - urgency(b) || soonestPickup(a, b));
      return { nextPickup: lead ?? null, lastPickup: isLast ? news.record : lastPickup };
    },
  },
  {
    path: '/bookings',
    isActive: ({ closedAt }) => !closedAt,
    order: by(({ windowStart }) => windowStart),
    ...listedOnHome('bookings'),
  },
  {
    path: '/service-requests',
    isActive: ({ status }) => status === 'open',
    order: (a, b) => oldest(b, a),
    ...listedOnHome('requests'),
  },
];

const sourceOf = ({ queryKey: [path, params] }) => ({ path, params });
const pagesOf = ({ state: { data } }) => data?.pages ?? (data ? [data] : []);

function savedActive({ path }) {
  const lists = findAnswers(({ queryKey }) => queryKey[0] === path && queryKey[1].scope === 'active');
  return lists.flatMap(pagesOf).flatMap(({ items }) => items);
}

function recordsIn(family, path, answer) {
  if (path === HOME) return family.onHome(answer);
  if (path === family.path) return answer.items;
  return path === `${family.path}/${answer.id}` ? [answer] : [];
}

// The answer, or one page of it, as it would be with this record.
function withNews({ path, params }, answer, news) {
  const { family, record, hasJustEnded } = news;
  if (path === HOME) return { ...answer, ...family.intoHome(answer, news) };
  if (path === `${family.path}/${record.id}`) return record;
  if (path !== family.path) return answer;

  const isThere = answer.items.some(({ id }) => id === record.id);
  const isWhole = !params?.cursor && !answer.nextCursor;
  if (params?.scope === 'active') {
    return isThere || isWhole ? { ...answer, items: amongActive(answer.items, news) } : answer;
  }
  return isThere || (hasJustEnded && !params?.cursor)
    ? { ...answer, items: placed(answer.items, record, () => 0) }
    : answer;
}

const withAll = (source, answer, allNews) =>
  allNews.reduce((patched, news) => withNews(source, patched, news), answer);

function patch(query, allNews) {
  const { path, params } = sourceOf(query);
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const pages = pagesOf(query).map((page, place) =>
    withAll({ path, params: { ...params, cursor: data.pageParams?.[place] } }, page, allNews),
  );
  // The rest of that answer is no newer than it was.
  queryClient.setQueryData(query.queryKey, data.pages ? { ...data, pages } : pages[0], {
    updatedAt: dataUpdatedAt,
  });
  if (isInvalidated) query.invalidate();
}

// For each read under way, the news that was asked for after it.
const reads = new Set();
let askedCount = 0;

function newsIn({ path }, answer) {
  return FAMILIES.flatMap((family) => {
    const records = recordsIn(family, path, answer);
    const wasActive = new Set(records.length ? savedActive(family).map(({ id }) => id) : []);
    const hasJustEnded = (record) => wasActive.has(record.id) && !family.isActive(record);
    return records.map((record) => ({ family, record, hasJustEnded: hasJustEnded(record) }));
  });
}

export function shareAnswer(source, answer, turn = ++askedCount) {
  const allNews = newsIn(source, answer);
  if (!allNews.length) return;
  for (const read of reads) if (read.turn < turn) read.newer.push(...allNews);

  const paths = new Set([HOME]);
  for (const { family, record } of allNews) paths.add(family.path).add(`${family.path}/${record.id}`);
  const holders = findAnswers(({ queryKey, state }) => state.data && paths.has(queryKey[0]));
  for (const query of holders) patch(query, allNews);
}

// Gives ask()'s answer. One that was overtaken on its way takes on what is newer, and does not undo it.
export async function whileAsking(source, ask) {
  const read = { turn: ++askedCount, newer: [] };
  reads.add(read);
  try {
    const answer = withAll(source, await ask(), read.newer);
    shareAnswer(source, answer, read.turn);
    return answer;
  } finally {
    reads.delete(read);
  }
}
