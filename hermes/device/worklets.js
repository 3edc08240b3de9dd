// Reanimated runs worklets in a second engine, on the UI thread. Here they run in the same one, from their own
// source as on a phone, with a global object of their own and copies of what they capture.
import { guarded, post } from './host.js';

const ui = Object.create(globalThis);
const OWN_FUNCTIONS = ['requestAnimationFrame', 'cancelAnimationFrame', 'queueMicrotask'];
const compiled = new Map();
const eventHandlers = new Map();
let lastHandlerId = 0;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function once(make) {
  let made;
  return () => (made ??= { value: make() }).value;
}

// `unpack(isOnUi)` makes the value anew in one engine or the other.
const packed = (unpack) => ({ __serializableRef: true, unpack });
const asItIs = (value) => packed(() => value);
const unpackEach = (props, isOnUi) => mapValues(props, ({ unpack }) => unpack(isOnUi));
const packObject = (props) => packed((isOnUi) => unpackEach(props, isOnUi));
const packArray = (items) => packed((isOnUi) => items.map(({ unpack }) => unpack(isOnUi)));

function compile({ code }) {
  if (!compiled.has(code)) {
    const scoped = new Function('global', 'globalThis', '_WORKLET', ...OWN_FUNCTIONS, `return (${code}\n)`);
    compiled.set(code, scoped(ui, ui, true, ...OWN_FUNCTIONS.map((name) => (arg) => ui[name](arg))));
  }
  return compiled.get(code);
}

function unpackWorklet(props) {
  const worklet = unpackEach(props, true);
  return (worklet._recur = compile(worklet.__initData).bind(worklet));
}

function packFunction(remote) {
  const stub = () => {
    throw new Error(`A worklet called ${remote.name}, which is no worklet`);
  };
  stub.__remoteFunction = packed((isOnUi) => (isOnUi ? stub : remote));
  return stub.__remoteFunction;
}

const PLAIN_KINDS = ['String', 'Number', 'Boolean', 'BigInt', 'Undefined', 'HostObject'];
const packers = {
  ...Object.fromEntries(PLAIN_KINDS.map((kind) => [kind, asItIs])),
  Null: () => asItIs(null),
  '': (value) => (typeof value === 'object' ? packObject(value) : asItIs(value)),
  Object: packObject,
  Array: packArray,
  Set: (items) => packed((isOnUi) => new Set(packArray(items).unpack(isOnUi))),
  Map: (keys, values) =>
    packed((isOnUi) => new Map(keys.map((key, at) => [key.unpack(isOnUi), values[at].unpack(isOnUi)]))),
  Function: packFunction,
  Worklet: (props) => packed(once(() => unpackWorklet(props))),
  Initializer: (props) => packed(once(() => unpackEach(props, true).__init())),
};
const named = (prefix) =>
  Object.fromEntries(Object.entries(packers).map(([kind, pack]) => [prefix + kind, pack]));

function createSynchronizable(initial) {
  let value = initial;
  const get = () => value.unpack(false);
  const shared = {
    __synchronizableRef: true,
    getDirty: get,
    getBlocking: get,
    setBlocking: (next) => (value = next),
  };
  return Object.assign(shared, asItIs(shared));
}

// Gives an event of a native view to the worklets that listen for it.
export function dispatchToWorklets(name, payload) {
  for (const { handler, eventName } of eventHandlers.values()) {
    if (eventName === name) guarded(() => handler.unpack(true)(Date.now(), { ...payload, eventName: name }));
  }
}

export function installWorklets() {
  const onJs = (remote, args) => setTimeout(() => remote.unpack(false)(...(args?.unpack(false) ?? [])));
  Object.assign(ui, named('_createSerializable'), {
    _WORKLET: true,
    __RUNTIME_KIND: 2,
    _scheduleRemoteFunctionOnJS: onJs,
    _getAnimationTimestamp: Date.now,
    _maybeFlushUIUpdatesQueue() {},
    _updateProps: (operations) =>
      operations.forEach(({ shadowNodeWrapper, updates }) =>
        post('animated', shadowNodeWrapper.tag, updates),
      ),
    _dispatchCommand() {},
  });

  globalThis.__workletsModuleProxy = {
    ...named('createSerializable'),
    createSynchronizable,
    scheduleOnUI: (job) => setTimeout(() => job.unpack(true)()),
    executeOnUIRuntimeSync: (job) => job.unpack(true)().unpack(false),
    getStaticFeatureFlag: () => false,
  };
  globalThis.__reanimatedModuleProxy = {
    registerEventHandler(handler, eventName) {
      eventHandlers.set(++lastHandlerId, { handler, eventName });
      return lastHandlerId;
    },
    unregisterEventHandler: (id) => eventHandlers.delete(id),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    setViewStyle() {},
    unregisterCSSAnimations() {},
    unregisterCSSTransition() {},
    markNodeAsRemovable() {},
    unmarkNodeAsRemovable() {},
  };
}
