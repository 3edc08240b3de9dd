import { createElement } from 'react';
import { codeOnDemand } from '../../hooks/codeOnDemand';
import { Waiting } from './Waiting';

export const [loadLaterScreens, useLaterScreens] = codeOnDemand(() => import('./laterScreens'));

// A screen that `pick` takes from laterScreens.js.
export const onDemand = (pick) =>
  function OnDemand(props) {
    const screens = useLaterScreens();
    return screens ? createElement(pick(screens), props) : <Waiting />;
  };
