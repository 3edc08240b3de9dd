import { useRef } from 'react';

// iOS shows one thing at a time, so a sheet must be gone before the screen changes.
export function useSheetExit(onClose) {
  const next = useRef(null);
  return {
    leaveFor(go) {
      next.current = go;
      onClose();
    },
    onHidden() {
      next.current?.();
      next.current = null;
    },
  };
}
