import { SECOND } from '@greenstoop/core/durations.js';
import { useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { loadScreen, routeFiles } from '../../services/webScreens';
import { isRouteFor } from '../../utils/navigation';
import { useOnline } from '../useOnline';

const AFTER_FIRST_SCREEN = 2 * SECOND;

// Fetches the user's other screens in the background, so that they open at once, and offline.
export function useRoutePreload() {
  const { role } = useUser();
  const isOnline = useOnline();

  useEffect(() => {
    if (!isOnline) return;
    const files = routeFiles.filter((file) => isRouteFor(role, file));
    const timer = setTimeout(() => Promise.allSettled(files.map(loadScreen)), AFTER_FIRST_SCREEN);
    return () => clearTimeout(timer);
  }, [role, isOnline]);
}
