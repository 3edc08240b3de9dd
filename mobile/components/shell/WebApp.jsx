import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { started } from '../../services/startup';
import { loadedScreens, loadScreen, routeFiles } from '../../services/webScreens';
import { startPath, TABS_BY_ROLE } from '../../utils/navigation';
import { useStore } from '../../utils/store';
import { Waiting } from './Waiting';

// These come with the page, so that each role's first screen waits for no further code.
const firstFiles = require.context(
  '../../app',
  true,
  /^\.\/(\(tabs\)\/)?(_layout|index|home|queue|inbox)\.jsx$/,
);

// The router's own lazy routes always suspend, even once loaded, and React then holds the screen for 300 ms.
const onDemand = (file) =>
  function OnDemand(props) {
    const [{ Screen, error }, setOutcome] = useState({ Screen: loadedScreens.get(file) });
    useEffect(() => {
      if (Screen) return;
      loadScreen(file).then(
        () => setOutcome({ Screen: loadedScreens.get(file) }),
        (error) => setOutcome({ error }),
      );
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : <Waiting />;
  };

const routes = (file) => (firstFiles.keys().includes(file) ? firstFiles(file) : { default: onDemand(file) });
routes.keys = () => routeFiles;

// Spares the router a first screen whose only job is to redirect.
function firstLocation(user) {
  const isAtRoot = location.pathname === '/' && user?.role in TABS_BY_ROLE;
  if (isAtRoot) history.replaceState(null, '', startPath(user.role));
  return new URL(location.href);
}

export function WebApp() {
  const start = useStore(started);
  return start && <ExpoRoot context={routes} location={firstLocation(start.user)} />;
}
