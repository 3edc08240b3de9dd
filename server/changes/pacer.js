// An app reloads what it missed when its socket connects. After a restart the whole city would do so at once,
// and Node takes only one new connection in each turn of a busy loop, so that the rest would time out.
import { setTimeout as sleep } from 'node:timers/promises';

const TICK_MS = 20;
const [MOST_PER_TICK, LEAST_PER_TICK] = [12, 1];
const BUSY_SHARE = 0.9;

// Gives a function that runs each task given to it, in order: at once, or as fast as the process can bear.
// That in turn gives the function that calls the task off.
export function createPacer() {
  const waiting = new Set();
  let isRunning = false;

  async function runAll() {
    isRunning = true;
    for (let allowed = MOST_PER_TICK; waiting.size;) {
      for (const task of waiting) {
        waiting.delete(task);
        task();
        if (--allowed === 0) break;
      }
      const before = performance.eventLoopUtilization();
      await sleep(TICK_MS, undefined, { ref: false });
      const isBusy = performance.eventLoopUtilization(before).utilization > BUSY_SHARE;
      allowed = isBusy ? LEAST_PER_TICK : MOST_PER_TICK;
    }
    isRunning = false;
  }

  return (task) => {
    waiting.add(task);
    if (!isRunning) runAll();
    return () => waiting.delete(task);
  };
}
