import { DAY, MINUTE, SECOND } from '@greenstoop/core/durations.js';
import { CONFIG_PATH, queryClient, refreshData } from '../cache';
import { api } from './client';

const queryKey = [CONFIG_PATH];
const CLOCK_TOLERANCE = 3 * SECOND;

const storedConfig = () => queryClient.getQueryData(queryKey);

// `now` becomes two offsets, so that the answer stays equal from one load to the next.
async function fetchConfig() {
  const { now, ...config } = await api.get(CONFIG_PATH);
  const measured = Date.parse(now) - Date.now();
  const known = storedConfig()?.clockOffset;
  const day = now.slice(0, 10);
  // Much of what is shown depends on the time, and the demo's clock can be moved.
  if (Math.abs(measured - known) > MINUTE / 2 || storedConfig()?.day < day) refreshData();
  return {
    ...config,
    clockOffset: Math.abs(measured - known) < CLOCK_TOLERANCE ? known : measured,
    // Changes at midnight, which redraws every "Today" and "Tomorrow".
    day,
    utcOffset: now.match(/[+-]\d\d:\d\d$/)?.[0] ?? '+00:00',
  };
}

// The server's time in epoch milliseconds, whatever the phone's clock says.
export const serverNow = () => Date.now() + (storedConfig()?.clockOffset ?? 0);

export const isDemo = () => Boolean(storedConfig()?.demo);

// Each app has its own moment, so that the whole city does not ask at once.
const AFTER_MIDNIGHT = CLOCK_TOLERANCE + Math.random() * MINUTE;

function untilTomorrow({ state: { data, dataUpdatedAt } }) {
  if (!data) return false;
  const midnight = Date.parse(`${data.day}T00:00:00${data.utcOffset}`) + DAY;
  return midnight - (dataUpdatedAt + data.clockOffset) + AFTER_MIDNIGHT;
}

export const configQuery = {
  queryKey,
  queryFn: fetchConfig,
  meta: { persist: true },
  refetchInterval: untilTomorrow,
  refetchOnReconnect: true,
};
