// Reaches a user whose app is closed: what needs action and stays unread goes out in one e-mail or text.
import { TZDate } from '@date-fns/tz';
import { HOUR, MINUTE } from '#core/durations.js';
import { readSettings } from '../city/settings.js';
import { cityDate } from '../city/time.js';
import { setColumns } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { needsAction, pressingAmong } from './pressing.js';

const STALE_AFTER = 48 * HOUR;
const MOST_NOTICES_READ = 500;
const FIRST_RETRY = 5 * MINUTE;
const LONGEST_RETRY = 3 * HOUR;

export async function planOutreach(ctx, userIds, type) {
  if (ctx.city.isDemo || !needsAction(type) || userIds.length === 0) return;
  const dueAt = ctx.clock.now() + (await readSettings(ctx)).outreachAfterMinutes * MINUTE;
  await ctx.db
    .insertInto('outreach')
    .values([...new Set(userIds)].sort().map((id) => ({ id, dueAt })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ dueAt }).where('outreach.dueAt', 'is', null),
    )
    .execute();
}

export async function rememberLanguage({ db }, { id }, { language }) {
  await db
    .insertInto('outreach')
    .values({ id, language })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ language }))
    .execute();
}

export const eraseOutreach = ({ db }, user) => db.deleteFrom('outreach').where('id', '=', user.id).execute();

// E-mail first, since a text costs the city money.
function wayTo({ couriers }, user) {
  const kind = ['email', 'phone'].find((kind) => user[kind] && couriers[kind]?.serves(user[kind]));
  return kind && ((letter) => couriers[kind].deliver(user[kind], letter));
}

async function pressingFor(ctx, user) {
  const recent = await ctx.db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', user.id)
    .where('createdAt', '>', ctx.clock.now() - STALE_AFTER)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_NOTICES_READ)
    .execute();
  const notices = recent.reverse().map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
  return pressingAmong(notices, JSON.parse(user.mutedNotices));
}

// The next time that the city's clock strikes this hour.
function nextStroke(ctx, hour) {
  const time = new TZDate(ctx.clock.now(), ctx.city.timeZone);
  if (time.getHours() >= hour) time.setDate(time.getDate() + 1);
  return time.setHours(hour, 0, 0, 0);
}

function isQuiet(ctx, { quietFromHour, quietUntilHour }) {
  const hoursIn = (hour) => (hour - quietFromHour + 24) % 24;
  return hoursIn(new TZDate(ctx.clock.now(), ctx.city.timeZone).getHours()) < hoursIn(quietUntilHour);
}

const sentToday = (ctx, row) => (row.sentOn === cityDate(ctx, ctx.clock.now()) ? row.sentThatDay : 0);

async function earliestSending(ctx, row, notices) {
  const settings = await readSettings(ctx);
  if (sentToday(ctx, row) >= settings.outreachPerDay) return nextStroke(ctx, 0);
  if (isQuiet(ctx, settings)) return nextStroke(ctx, settings.quietUntilHour);
  return Math.min(...notices.map(({ createdAt }) => createdAt)) + settings.outreachAfterMinutes * MINUTE;
}

// Notices may have come meanwhile, so it looks again at once.
const recordSent = (ctx, row, notices) =>
  transact(ctx, async (ctx) => {
    const now = ctx.clock.now();
    const count = { sentOn: cityDate(ctx, now), sentThatDay: sentToday(ctx, row) + 1 };
    await setColumns(ctx, 'outreach', row.id, { ...count, failures: 0, dueAt: now });
    const ids = notices.map(({ id }) => id);
    await ctx.db.updateTable('notices').set({ sentAt: now }).where('id', 'in', ids).execute();
  });

async function reachOut(ctx, row) {
  const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', row.id).executeTakeFirst();
  const send = user.role !== 'admin' && user.status !== 'deletion_requested' && wayTo(ctx, user);
  const notices = send ? await pressingFor(ctx, user) : [];
  if (notices.length === 0) return setColumns(ctx, 'outreach', row.id, { failures: 0 });

  const dueAt = await earliestSending(ctx, row, notices);
  if (dueAt > ctx.clock.now()) return setColumns(ctx, 'outreach', row.id, { dueAt });

  // Stored as a failure first, so that a crash while sending leads to another try too.
  const retryAt = ctx.clock.now() + Math.min(FIRST_RETRY * 2 ** row.failures, LONGEST_RETRY);
  await setColumns(ctx, 'outreach', row.id, { dueAt: retryAt, failures: row.failures + 1 });
  // Only a live server words notices, so commands start without the words.
  const { writeLetter } = await import('./letter.js');
  const letter = await writeLetter(ctx, { role: user.role, language: row.language }, notices);
  ctx.afterCommit((ctx) =>
    send(letter).then(
      () => recordSent(ctx, row, notices),
      // The error's own message can hold the address.
      ({ code, name }) => ctx.log.warn({ userId: user.id, code: code ?? name }, 'A notice could not be sent'),
    ),
  );
}

export const outreachDeadline = { table: 'outreach', atOnce: 8, fire: reachOut };
