import { SECOND } from '@greenstoop/core/durations.js';
import { useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { TABS_BY_ROLE } from '../../utils/navigation';
import { useIsShown } from '../useIsShown';

const AFTER_FIRST_SCREEN = 3 * SECOND;
const ONE_AT_A_TIME = SECOND / 2;

// Draws the other tabs out of sight while the first is being read.
export function useTabPreload(navigation) {
  const { role } = useUser();
  const isShown = useIsShown();

  useEffect(() => {
    if (!isShown) return;
    const timers = TABS_BY_ROLE[role].map((name, index) =>
      setTimeout(() => navigation.preload(name), AFTER_FIRST_SCREEN + index * ONE_AT_A_TIME),
    );
    return () => timers.forEach(clearTimeout);
  }, [isShown, role, navigation]);
}
