export class TimedOut extends Error {}

// Waits for `work` no longer than `ms`. The work itself goes on.
export function within(ms, work) {
  let timer;
  const timeUp = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new TimedOut(`No answer in ${ms / 1000} s`)), ms);
  });
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
