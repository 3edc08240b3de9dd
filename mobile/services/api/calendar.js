import { api } from './client';

// A window's times are instants, or as picked: the city's wall clock, such as "2027-11-07T08:00".
export const isPicked = ({ windowStart }) => /T\d\d:\d\d$/.test(windowStart);

export const windowInstants = ({ windowStart, windowEnd }) => ({
  path: '/calendar/window',
  params: { windowStart, windowEnd },
});

export async function toInstants(window) {
  const { path, params } = windowInstants(window);
  return isPicked(window) ? api.get(path, params) : params;
}
