// The timers and queues that React Native's C++ gives to JavaScript. The host keeps the time.
import { fault, guarded, lend, post, takeBack } from './host.js';

const { HermesInternal } = globalThis;
const FRAME = 16;
const repeating = new Map();

function setTimeout(task, delay, ...args) {
  const id = lend(() => task(...args));
  post('setTimer', id, Number(delay) || 0);
  return id;
}

function clearTimeout(id) {
  const timer = repeating.get(id) ?? id;
  repeating.delete(id);
  if (takeBack(timer)) post('clearTimer', timer);
}

function setInterval(task, delay, ...args) {
  const id = setTimeout(function again() {
    repeating.set(id, setTimeout(again, delay));
    task(...args);
  }, delay);
  return id;
}

const now = () => Date.now();

function scheduleCallback(priority, callback, { delay } = {}) {
  const task = {};
  const run = (step) => {
    const next = step(false);
    if (typeof next === 'function') task.id = setTimeout(run, 0, next);
  };
  task.id = setTimeout(run, delay, callback);
  return task;
}

export const taskModules = {
  NativeMicrotasksCxx: { queueMicrotask: (task) => HermesInternal.enqueueJob(() => guarded(task)) },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task) => setTimeout(task, 0, { didTimeout: false, timeRemaining: () => FRAME }),
    cancelIdleCallback: clearTimeout,
  },
};

export function installTasks() {
  Object.assign(globalThis, {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval: clearTimeout,
    requestAnimationFrame: (task) => setTimeout(() => task(now()), FRAME),
    cancelAnimationFrame: clearTimeout,
    nativePerformanceNow: now,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: scheduleCallback,
      unstable_cancelCallback: ({ id }) => clearTimeout(id),
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: now,
    },
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, error) => fault(`Unhandled rejection: ${error?.stack ?? error}`),
  });
}
