// First, or Fast Refresh does not work.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { WebApp } from './components/shell/WebApp';
import { startApp } from './services/startup';

// Libraries make errors as they load. Under a debugger or a test driver, a stack trace that reaches the
// script's own body has the browser parse the whole file again.
queueMicrotask(() => {
  startApp();
  // React loads later, while the first requests are on their way. Expo loads now: it fetches the language.
  setTimeout(registerRootComponent, 0, WebApp);
});
