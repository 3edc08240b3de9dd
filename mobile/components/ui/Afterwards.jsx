import { useDeferredValue } from 'react';

// Mounts its children just after what surrounds them has been drawn.
export const Afterwards = ({ children }) => useDeferredValue(true, false) && children;
