// Turns the host's descriptions of native modules (see native/index.js) into what the libraries look for.
import { callNative } from './host.js';

class EventEmitter {
  addListener(name, listener) {
    return globalThis.__rctDeviceEventEmitter.addListener(name, listener);
  }
}
class NativeModule extends EventEmitter {}
class SharedObject extends EventEmitter {
  release() {}
}
class SharedRef extends SharedObject {}

// A flag with no native value takes its default.
const DEFAULT_FLAGS = new Proxy({}, { get: () => () => undefined });

const uuidv4 = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

function build(module, name, { constants = {}, returns = {}, ignores = [], classes = [], methods }) {
  Object.assign(module, constants, { getConstants: () => constants });
  for (const className of classes) module[className] = class extends SharedObject {};
  for (const method of ignores) module[method] = () => {};
  for (const [method, value] of Object.entries(returns)) module[method] = () => value;
  for (const method of methods) module[method] = (...args) => callNative(name, method, ...args);
  return module;
}

// Its steps are objects that live in the engine, so only the last reaches the host.
function manipulate(uri) {
  let size;
  const saveAsync = (options) => callNative('ExpoImageManipulator', 'saveAsync', uri, size, options);
  return Object.assign(new SharedObject(), {
    resize: (wanted) => (size = wanted),
    renderAsync: async () => Object.assign(new SharedRef(), { saveAsync }),
  });
}

export function installModules({ turbo, expo }, ownModules) {
  const turboModules = { NativeReactNativeFeatureFlagsCxx: DEFAULT_FLAGS, ...ownModules };
  for (const [name, described] of Object.entries(turbo)) {
    turboModules[name] = build({ addListener() {}, removeListeners() {} }, name, described);
  }
  const modules = {};
  for (const [name, described] of Object.entries(expo))
    modules[name] = build(new NativeModule(), name, described);
  modules.ExpoCrypto.randomUUID = uuidv4;
  modules.ExpoImageManipulator.manipulate = manipulate;

  function getViewConfig(name) {
    const { props = [], events = [] } = expo[name].view;
    return {
      validAttributes: Object.fromEntries(props.map((prop) => [prop, true])),
      directEventTypes: Object.fromEntries(
        events.map((event) => [`top${event}`, { registrationName: `on${event}` }]),
      ),
    };
  }

  globalThis.nativeModuleProxy = turboModules;
  globalThis.expo = { modules, EventEmitter, NativeModule, SharedObject, SharedRef, uuidv4, getViewConfig };
}
