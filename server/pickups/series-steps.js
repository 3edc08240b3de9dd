// What a resident does with a series.
import { weekdayOf } from '#core/collecting-days.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { wholeList } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { presentLines } from './present.js';
import { refuse } from './refusals.js';
import { haltSeries, liveSeriesOf, lockSeries, resumeSeries } from './series.js';

const presentSeries = ({ id, status, pauseReason, repeatWeeks, nextDay, hour, addressId, estimated }) => ({
  id,
  status,
  pauseReason,
  repeatWeeks,
  weekday: weekdayOf(nextDay),
  hour,
  addressId,
  estItems: presentLines(JSON.parse(estimated)),
});

export async function listSeries(ctx, user) {
  const rows = await liveSeriesOf(ctx, user.id).selectAll().orderBy('createdAt').orderBy('id').execute();
  return wholeList(rows.map(presentSeries));
}

const turnTo = (status, change) => async (ctx, user, id) => {
  await lockActiveUser(ctx, user);
  const series = await lockSeries(ctx, id);
  orNotFound(series.residentId === user.id);
  if (series.status === status) return presentSeries(series);
  if (series.status === 'stopped') throw refuse.series_stopped();
  return presentSeries(await change(ctx, series));
};

export const seriesSteps = {
  pause: turnTo('paused', (ctx, series) => haltSeries(ctx, series, 'paused', 'resident')),
  resume: turnTo('active', resumeSeries),
  stop: turnTo('stopped', (ctx, series) => haltSeries(ctx, series, 'stopped')),
};
