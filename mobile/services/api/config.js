import { SECOND } from '@greenstoop/core/durations.js';
import { CONFIG_PATH, queryClient } from '../cache';
import { api } from './client';

const queryKey = [CONFIG_PATH];
const CLOCK_TOLERANCE = 3 * SECOND;

const storedConfig = () => queryClient.getQueryData(queryKey);

// `now` becomes two offsets, so that the answer stays equal from one poll to the next.
async function fetchConfig() {
  const { now, ...config } = await api.get(CONFIG_PATH);
  const measured = Date.parse(now) - Date.now();
  const known = storedConfig()?.clockOffset;
  return {
    ...config,
    clockOffset: Math.abs(measured - known) < CLOCK_TOLERANCE ? known : measured,
    // Changes at midnight, which redraws every "Today" and "Tomorrow".
    day: now.slice(0, 10),
    utcOffset: now.match(/[+-]\d\d:\d\d$/)?.[0] ?? '+00:00',
  };
}

export const configQuery = { queryKey, queryFn: fetchConfig, meta: { persist: true } };

// The server's time in epoch milliseconds, whatever the phone's clock says.
export const serverNow = () => Date.now() + (storedConfig()?.clockOffset ?? 0);
