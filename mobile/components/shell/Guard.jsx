import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { Fragment, lazy, Suspense, use } from 'react';
import { useTranslation } from 'react-i18next';
import { AppContext } from '../../context/AppContext';
import { isRouteFor, TABS_BY_ROLE } from '../../utils/navigation';
import SignIn from '../account/SignInScreen';
import { Header, Loaded, Screen } from '../ui';

const Onboarding = lazy(() => import('../account/OnboardingScreen'));
const AccountOnHold = lazy(() => import('../account/AccountOnHoldScreen'));
const Operator = lazy(() => import('../account/OperatorScreen'));

function Starting() {
  const { t } = useTranslation();
  const { awaited } = use(AppContext);
  return (
    <Screen header={<Header title={t('common.appName')} back={false} />}>
      <Loaded query={awaited} />
    </Screen>
  );
}

function gateFor({ awaited, user }) {
  if (awaited) return <Starting />;
  if (!user) return <SignIn />;
  if (['suspended', 'deletion_requested'].includes(user.status)) return <AccountOnHold />;
  if (user.role === 'admin') return <Operator />;
  return user.role === 'resident' || user.profile ? null : <Onboarding />;
}

function Turnaway() {
  return useIsFocused() ? <Redirect href="/" /> : null;
}

function OnTop({ children }) {
  return useIsFocused() ? <Suspense>{children}</Suspense> : null;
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
