import { SECOND } from '@greenstoop/core/durations.js';

// Waits for work that carries on by itself, but no longer than someone at a door will.
export function atMost(work, ms = 3 * SECOND) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    work.then(resolve, resolve).then(() => clearTimeout(timer));
  });
}
