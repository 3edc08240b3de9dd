import { SECOND } from '@greenstoop/core/durations.js';
import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { expected } from '../../services/startup';
import { startPath, TABS_BY_ROLE } from '../../utils/navigation';
import { useStore } from '../../utils/store';
import { loadModal } from '../ui/Modal.web';
import { loadLaterScreens, onDemand } from './onDemand';

const AFTER_FIRST_SCREEN = 2 * SECOND;

// These come with the page, so that each role's first screen waits for no further code.
const firstFiles = require.context(
  '../../app',
  true,
  /^\.\/(\(tabs\)\/)?(_layout|index|home|queue|inbox)\.jsx$/,
);

// Stands where the router expects one `require.context`. docs/app.md says why.
const routes = (file) =>
  firstFiles.keys().includes(file)
    ? firstFiles(file)
    : { default: onDemand(({ routeModules }) => routeModules(file).default) };
routes.keys = () => require('../../generated/routeFiles.json');

// Spares the router a first screen whose only job is to redirect.
function firstLocation(role) {
  const isAtRoot = location.pathname === '/' && role in TABS_BY_ROLE;
  if (isAtRoot) history.replaceState(null, '', startPath(role));
  return new URL(location.href);
}

// Fetches the other screens in the background, so that they open at once, and offline.
function Preload() {
  const isOnline = useOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => Promise.allSettled([loadLaterScreens(), loadModal()]), AFTER_FIRST_SCREEN);
    return () => clearTimeout(timer);
  }, [isOnline]);
}

export function WebApp() {
  const start = useStore(expected);
  if (!start) return null;
  return (
    <>
      <ExpoRoot context={routes} location={firstLocation(start.role)} />
      <Preload />
    </>
  );
}
