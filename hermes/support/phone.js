import { SECOND } from '#core/durations.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectNativeSide } from '../native/index.js';
import { INSETS, WINDOW } from '../native/system.js';
import { withSourcePlaces } from './build.js';
import { createClock } from './clock.js';
import { startHermes } from './hermes.js';

const PATIENCE = 60 * SECOND;
const LOOK_EVERY = 25;
// A frame or a zero timer is work in hand. Anything longer is a wait.
const SHORTEST_WAIT = 20;
// Hermes reports an unhandled rejection this long after it.
const REJECTION_DELAY = 2 * SECOND;
const INVISIBLE_MARKS = /[\u200e\u200f\u2060\u2066-\u2069]/g;

const SETUP = {
  window: WINDOW,
  insets: INSETS,
  iconFont: 'MaterialDesignIcons',
  prices: { USD: new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' }).format(1) },
};
const APP_CONFIG = { name: 'Greenstoop', scheme: 'greenstoop' };

const plain = (text) => text?.replace(INVISIBLE_MARKS, '');
const matches = (text = '', wanted) => (wanted instanceof RegExp ? wanted.test(text) : text === wanted);
const linkTo = (path) => `greenstoop://${path}`;

// Starts a release bundle in a new Hermes. Every wait throws as soon as the app has done anything wrong.
export async function launch({ platform, bundle, origin, state, path = '/' }) {
  const hermes = startHermes();
  const clock = createClock();
  const faults = [];
  // The styles that worklets have set, by view.
  const animated = new Map();
  let requestCount = 0;

  const fault = (message) => void faults.push(message);
  hermes.on('fault', fault);
  hermes.on('setTimer', (id, delay) => clock.set(id, delay, () => hermes.ask('callBack', id)));
  hermes.on('clearTimer', clock.clear);
  hermes.on('animated', (tag, style) => animated.set(tag, { ...animated.get(tag), ...style }));

  const native = connectNativeSide({
    platform,
    origin,
    state,
    hermes,
    fault,
    link: linkTo(path),
    appConfig: { ...APP_CONFIG, extra: { hasMapsKey: Boolean(state.hasMapsKey) } },
    after: (delay, task) => clock.set(task, delay, task),
    busyWith(request) {
      requestCount++;
      return request.finally(() => requestCount--);
    },
  });

  async function read() {
    const elements = (await hermes.ask('read')) ?? [];
    if (faults.length) {
      phone.kill();
      throw new Error(`The ${platform} bundle failed: ${withSourcePlaces(platform, faults[0])}`);
    }
    return elements.map((element) => ({ ...element, name: plain(element.name), text: plain(element.text) }));
  }

  // Resolves to what `find(elements)` gives, once it gives something and the app is at rest.
  async function until(what, find) {
    const deadline = Date.now() + PATIENCE;
    const isAtRest = () => requestCount === 0 && !hermes.isBusy() && !clock.hasShorterThan(SHORTEST_WAIT);
    for (;;) {
      const isLate = Date.now() > deadline;
      if (isAtRest() || isLate || faults.length) {
        const elements = await read();
        const found = isAtRest() && find(elements);
        if (found) return found;
        const shown = [
          ...new Set(elements.filter(({ role }) => role !== 'main').map(({ name }) => name)),
        ].join(' | ');
        if (isLate) throw new Error(`Waited in vain for ${what} on ${platform}. The screen has: ${shown}`);
      }
      await sleep(LOOK_EVERY);
    }
  }

  const find = (wanted, isFit) =>
    until(`"${wanted}"`, (elements) =>
      elements.find((element) => isFit(element) && matches(element.name, wanted)),
    );
  const isControl = ({ role, disabled }) => /button|radio|checkbox|switch|tab|link/.test(role) && !disabled;
  const rest = () => until('rest', (elements) => elements);

  const phone = {
    state,
    animated,
    until,
    rest,
    see: (wanted) => find(wanted, () => true),
    async press(...names) {
      for (const name of names) await hermes.ask('press', (await find(name, isControl)).tag);
    },
    type: async (label, text) =>
      hermes.ask('type', (await find(label, ({ role }) => role === 'textbox')).tag, text),
    dialog: (name) => until(`the ${name}`, () => state.dialogs.find((dialog) => dialog.name === name)),
    follow: (target) => hermes.ask('emit', 'url', { url: linkTo(target) }),
    swipeBack: () => hermes.ask('swipeBack'),
    ask: hermes.ask,
    async skip(ms) {
      await rest();
      clock.skip(ms);
      await rest();
    },
    // As the system ends an app: without a word.
    kill() {
      hermes.stop();
      clock.stop();
      native.close();
      state.dialogs.length = 0;
    },
    async finish() {
      if (!hermes.isStopped()) await phone.skip(REJECTION_DELAY).finally(phone.kill);
    },
  };

  await hermes.ask('install', { ...SETUP, modules: native.modules });
  await hermes.ask('load', bundle);
  await hermes.ask('run');
  return phone;
}
