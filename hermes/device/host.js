// This folder runs inside Hermes, before the bundle. Its one way out is a printed line, and its one way in is
// a line of the REPL: support/hermes.js is the other end.
const { print } = globalThis;

const callbacks = new Map();
let lastId = 0;

export const post = (kind, ...args) => print(`\x01${JSON.stringify([kind, ...args])}`);

export const fault = (error) => post('fault', String(error?.stack ?? error));

export function guarded(task) {
  try {
    task();
  } catch (error) {
    fault(error);
  }
}

// A function as the host can call it, once.
export function lend(callback) {
  callbacks.set(++lastId, callback);
  return lastId;
}

export const takeBack = (id) => callbacks.delete(id);

export function callBack(id, ...args) {
  const callback = callbacks.get(id);
  takeBack(id);
  callback?.(...args);
}

export const callNative = (module, method, ...args) =>
  new Promise((resolve, reject) => {
    const settle = ({ value, error }) => (error ? reject(Object.assign(new Error(), error)) : resolve(value));
    const sent = args.map((arg) => (typeof arg === 'function' ? { lent: lend(arg) } : arg));
    post('call', lend(settle), module, method, sent);
  });
