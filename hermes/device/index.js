import { completeEngine } from './engine.js';
import { dispatch, fabricModules, installFabric, root } from './fabric.js';
import { callBack, fault, guarded, post } from './host.js';
import { installModules } from './modules.js';
import { findViews, press, read, swipeBack, type } from './screen.js';
import { installTasks, taskModules } from './tasks.js';
import { dispatchToWorklets, installWorklets } from './worklets.js';

const ERROR_LEVEL = 3;

function install(setup) {
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error) {
      fault(error);
      return true;
    },
    nativeLoggingHook: (message, level) => level === ERROR_LEVEL && fault(message),
  });
  completeEngine(setup);
  installTasks();
  installFabric(setup);
  installWorklets();
  installModules(setup.modules, { ...taskModules, ...fabricModules });
}

const commands = {
  install,
  load: (bundle) => void (0, eval)(`${bundle}\n//# sourceURL=bundle`),
  run: () =>
    globalThis.RN$AppRegistry.runApplication('main', { rootTag: root.tag, initialProps: {}, fabric: true }),
  stop: () => globalThis.RN$stopSurface(root.tag),
  emit: (name, payload) => globalThis.__rctDeviceEventEmitter.emit(name, payload),
  callBack,
  dispatch,
  dispatchToWorklets,
  findViews,
  press,
  read,
  swipeBack,
  type,
};

globalThis.obey = (json) => {
  const [name, ...args] = JSON.parse(json);
  let result;
  guarded(() => (result = commands[name](...args)));
  post('done', result);
};
