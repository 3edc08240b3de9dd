import { useEffect, useState } from 'react';
import { createStore, useStore } from '../utils/store';
import { useOnline } from './useOnline';

// Gives `[load, useCode]` for an `import()`. The hook gives the module, or null until it has come, and waits
// while offline. React's `lazy` would suspend even once the code is there, and then hold it back for 300 ms.
export function codeOnDemand(importCode) {
  const code = createStore(null);
  const load = async () => code.get() ?? importCode().then(code.set);

  function useCode() {
    const isOnline = useOnline();
    const [error, setError] = useState();
    useEffect(() => {
      load().catch((failure) => isOnline && setError(failure));
    }, [isOnline]);
    const module = useStore(code);
    if (error) throw error;
    return module;
  }

  return [load, useCode];
}
