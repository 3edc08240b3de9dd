// A pickup, booking or request is held in several answers: its own, two lists and Home. Whichever of them is
// asked last has the truth, and the others follow it without waiting for the server.
import { findAnswers, pagesOf, queryClient } from '../cache';

const HOME = '/home';
const MOST_ON_HOME = 3;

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
  intoHome: (home, news) => ({ [field]: amongActive(home[field], news).slice(0, MOST_ON_HOME) }),
  isAllOnHome: (home) => home[field].length < MOST_ON_HOME,
});

const FAMILIES = [
  {
    path: '/pickups',
    isActive: ({ endedAt }) => !endedAt,
    order: soonestPickup,
    onHome: ({ nextPickup, lastPickup }) => [nextPickup, lastPickup].filter(Boolean),
    isAllOnHome: ({ nextPickup }) => !nextPickup,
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
    // The comparison brings its request along.
    inside: { ending: '/quotes', field: 'request' },
    ...listedOnHome('requests'),
  },
];

const sourceOf = ({ queryKey: [path, params] }) => ({ path, params });

function savedActive({ path }) {
  const lists = findAnswers(({ queryKey }) => queryKey[0] === path && queryKey[1].scope === 'active');
  return lists.flatMap(pagesOf).flatMap(({ items }) => items);
}

const outerPath = ({ path, inside }, record) => inside && `${path}/${record?.id}${inside.ending}`;

function recordsIn(family, path, answer) {
  const inner = answer[family.inside?.field];
  if (path === outerPath(family, inner)) return [inner];
  if (path === HOME) return family.onHome(answer);
  if (path === family.path) return answer.items;
  return path === `${family.path}/${answer.id}` ? [answer] : [];
}

function hasAllActive(family, { path, params }, answer) {
  if (path === HOME) return family.isAllOnHome(answer);
  return path === family.path && params?.scope === 'active' && !params.cursor && !answer.nextCursor;
}

// The paths of records that are saved as active, although this answer shows that they have ended somehow.
export function endedUnseen(source, answer) {
  return FAMILIES.filter((family) => hasAllActive(family, source, answer)).flatMap((family) => {
    const named = recordsIn(family, source.path, answer).map(({ id }) => id);
    const saved = findAnswers().flatMap((query) =>
      pagesOf(query).flatMap((page) => recordsIn(family, query.queryKey[0], page)),
    );
    const unnamed = saved.filter((record) => family.isActive(record) && !named.includes(record.id));
    return [...new Set(unnamed.map(({ id }) => `${family.path}/${id}`))];
  });
}

// The answer, or one page of it, as it would be with this record.
function withNews({ path, params }, answer, news) {
  const { family, record, hasJustEnded } = news;
  if (path === HOME) return { ...answer, ...family.intoHome(answer, news) };
  if (path === `${family.path}/${record.id}`) return record;
  if (path === outerPath(family, record)) return { ...answer, [family.inside.field]: record };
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
  for (const { family, record } of allNews) {
    paths.add(family.path).add(`${family.path}/${record.id}`).add(outerPath(family, record));
  }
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
