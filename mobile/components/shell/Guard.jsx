import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { Fragment, lazy, Suspense, use } from 'react';
import { AppContext } from '../../context/AppContext';
import { isRouteFor, TABS_BY_ROLE } from '../../utils/navigation';
import SignIn from '../account/SignInScreen';
import { Waiting } from './Waiting';

const Onboarding = lazy(() => import('../account/OnboardingScreen'));
const AccountOnHold = lazy(() => import('../account/AccountOnHoldScreen'));
const Operator = lazy(() => import('../account/OperatorScreen'));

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

function OnTop({ children }) {
  return useIsFocused() ? <Suspense fallback={<Waiting />}>{children}</Suspense> : null;
}

// Stands in for a route until its user may see it. The address stays, so a link survives signing in.
export function Guard({ routeName, children }) {
  const app = use(AppContext);
  const gate = gateFor(app);
  if (gate) return <OnTop>{gate}</OnTop>;

  return isRouteFor(app.user.role, routeName) ? (
    <Fragment key={app.user.id}>{children}</Fragment>
  ) : (
    <Turnaway />
  );
}

export function TabGuard({ routeName, children }) {
  return TABS_BY_ROLE[use(AppContext).user.role].includes(routeName) ? children : <Turnaway />;
}
