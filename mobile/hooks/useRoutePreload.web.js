import { SECOND } from '@greenstoop/core/durations.js';
import { ctx as routes } from 'expo-router/_ctx';
import { useEffect } from 'react';
import { useUser } from '../context/AppContext';
import { isRouteFor } from '../utils/navigation';
import { useOnline } from './useOnline';

const AFTER_FIRST_SCREEN = 2 * SECOND;

// Fetches the user's other screens in the background, so that they open at once, and offline.
export function useRoutePreload() {
  const { role } = useUser();
  const isOnline = useOnline();

  useEffect(() => {
    if (!isOnline) return;
    const files = routes.keys().filter((file) => isRouteFor(role, file));
    const timer = setTimeout(() => Promise.allSettled(files.map((file) => routes(file))), AFTER_FIRST_SCREEN);
    return () => clearTimeout(timer);
  }, [role, isOnline]);
}
