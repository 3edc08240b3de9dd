import { createContext, useCallback, useState } from 'react';

// A field passes unfinished work, such as an upload, through this, and its screen's footer waits for it.
export const HoldFooter = createContext((work) => work);
export const IsHeld = createContext(false);

export function useFooterHold() {
  const [count, setCount] = useState(0);
  const hold = useCallback((work) => {
    setCount((before) => before + 1);
    return work.finally(() => setCount((before) => before - 1));
  }, []);
  return { hold, isHeld: count > 0 };
}
