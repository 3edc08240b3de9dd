// Stand-ins for the native side, written from the libraries' sources. A module's functions run here and answer
// with a promise. `constants`, `returns` (of synchronous methods), `ignores`, `classes` and `view` are copied into Hermes.
// Whatever is not listed does not exist, so code that needs more of the phone fails until it is added.
import { dateModules, permissionsOf } from './dialogs.js';
import { locationModules } from './location.js';
import { networkModules } from './network.js';
import { noticeModules } from './notices.js';
import { photoModules } from './photos.js';
import { presenterOf } from './presenter.js';
import { storageModules } from './storage.js';
import { systemModules } from './system.js';

const GROUPS = [
  systemModules,
  networkModules,
  storageModules,
  locationModules,
  noticeModules,
  photoModules,
  dateModules,
];

// What a phone keeps when the app closes, and what a test may set or read.
export const newPhoneState = (choices) => ({
  language: 'en',
  isOffline: false,
  isNetworkValidated: true,
  isLocationOn: true,
  permissions: { location: true, notifications: true, camera: true },
  permissionRequests: [],
  dialogs: [],
  stored: new Map(),
  secrets: new Map(),
  files: new Map(),
  pendingPhotos: [],
  channels: new Map(),
  notices: [],
  reminders: new Map(),
  handedOver: [],
  ...choices,
});

const describe = (modules) =>
  Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [
      name,
      { ...module, methods: Object.keys(module).filter((key) => typeof module[key] === 'function') },
    ]),
  );

export function connectNativeSide(phone) {
  const { hermes } = phone;
  const shared = {
    ...phone,
    emit: (name, payload) => hermes.ask('emit', name, payload),
  };
  Object.assign(shared, { permissions: permissionsOf(shared), presenter: presenterOf(shared) });
  const groups = GROUPS.map((modulesOf) => modulesOf(shared));
  const [turbo, expo] = ['turbo', 'expo'].map((kind) =>
    Object.assign({}, ...groups.map((group) => group[kind])),
  );

  const revive = (arg) => (arg?.lent ? (...args) => void hermes.ask('callBack', arg.lent, ...args) : arg);
  hermes.on('call', async (id, module, method, args) => {
    try {
      hermes.ask('callBack', id, {
        value: await (turbo[module] ?? expo[module])[method](...args.map(revive)),
      });
    } catch ({ message, code }) {
      hermes.ask('callBack', id, { error: { message, code } });
    }
  });

  return {
    modules: { turbo: describe(turbo), expo: describe(expo) },
    close: () => groups.forEach((group) => group.close?.()),
  };
}
