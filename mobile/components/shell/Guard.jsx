import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { Fragment, use } from 'react';
import { AppContext } from '../../context/AppContext';
import { isRouteFor, TABS_BY_ROLE } from '../../utils/navigation';
import SignIn from '../account/SignInScreen';
import { onDemand } from './onDemand';
import { Waiting } from './Waiting';

const Onboarding = onDemand((screens) => screens.Onboarding);
const AccountOnHold = onDemand((screens) => screens.AccountOnHold);
const Operator = onDemand((screens) => screens.Operator);

// The one route that is open to anyone.
const HELP = 'help';

function gateFor({ awaited, user }) {
  if (awaited) return <Waiting query={awaited} />;
  if (!user) return <SignIn />;
  if (['suspended', 'deletion_requested'].includes(user.status)) return <AccountOnHold />;
  if (user.role === 'admin') return <Operator />;
  return user.role === 'resident' || user.profile ? null : <Onboarding />;
}

function Turnaway() {
  return useIsFocused() ? <Redirect href="/" /> : null;
}

// A gate is drawn once, for the topmost route. It stays beneath Help, so that what was typed is kept.
function OnTop({ routeKey, children }) {
  const topKey = useNavigationState(({ routes }) => routes.filter(({ name }) => name !== HELP).pop()?.key);
  return topKey === routeKey ? children : null;
}

// Stands in for a route until its user may see it. The address stays, so a link survives signing in.
export function Guard({ route, children }) {
  const app = use(AppContext);
  if (route.name === HELP && app.config) return children;

  const gate = gateFor(app);
  if (gate) return <OnTop routeKey={route.key}>{gate}</OnTop>;

  return isRouteFor(app.user.role, route.name) ? (
    <Fragment key={app.user.id}>{children}</Fragment>
  ) : (
    <Turnaway />
  );
}

export function TabGuard({ routeName, children }) {
  return TABS_BY_ROLE[use(AppContext).user.role].includes(routeName) ? children : <Turnaway />;
}
