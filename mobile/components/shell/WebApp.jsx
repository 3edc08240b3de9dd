import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { loadedScreens, loadScreen, routeFiles } from '../../services/webScreens';

// These come with the page, so that Home waits for no further code.
const firstFiles = require.context('../../app', true, /^\.\/(\(tabs\)\/)?(_layout|index|home)\.jsx$/);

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
    return Screen ? <Screen {...props} /> : null;
  };

const routes = (file) => (firstFiles.keys().includes(file) ? firstFiles(file) : { default: onDemand(file) });
routes.keys = () => routeFiles;

export const WebApp = () => <ExpoRoot context={routes} />;
