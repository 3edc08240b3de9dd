// What the app's Hermes has and this older one lacks. Add nothing that the app's lacks too, such as `toSorted`.

function define(owner, name, value) {
  Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

const allSettled = (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

class TextEncoder {
  encode(text = '') {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

// Phones take Intl from their system. `prices` has one amount of each currency, as Node writes it.
const intlFor = (prices) => ({
  NumberFormat: class {
    constructor(locale, { currency } = {}) {
      this.format = (amount) =>
        currency ? prices[currency].replace(/[\d.]+/, amount.toFixed(2)) : String(Number(amount.toFixed(3)));
    }
  },
});

export function completeEngine({ prices }) {
  define(Array.prototype, 'at', at);
  define(String.prototype, 'at', at);
  define(Promise, 'allSettled', allSettled);
  define(globalThis, 'TextEncoder', TextEncoder);
  define(globalThis, 'Intl', intlFor(prices));
}
