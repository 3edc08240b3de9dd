// The phone's timers. They run in real time, and `skip` brings them forward.
export function createClock() {
  const timers = new Map();

  function clear(key) {
    clearTimeout(timers.get(key)?.handle);
    timers.delete(key);
  }

  function set(key, delay, task) {
    clear(key);
    const fire = () => {
      clear(key);
      task();
    };
    timers.set(key, { task, due: Date.now() + delay, delay, handle: setTimeout(fire, delay) });
  }

  return {
    set,
    clear,
    hasShorterThan: (ms) => [...timers.values()].some(({ delay }) => delay < ms),
    skip: (ms) =>
      [...timers].forEach(([key, { due, task }]) => set(key, Math.max(due - ms - Date.now(), 0), task)),
    stop: () => [...timers.keys()].forEach(clear),
  };
}
