import { Stack } from 'expo-router';
import { AppRoot } from '../components/shell/AppRoot';
import { CrashBoundary } from '../components/shell/CrashBoundary';
import { Crashed } from '../components/ui/Failures';
import { Guard } from '../components/shell/Guard';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../styles/theme';

export { Crashed as ErrorBoundary };

const guarded = ({ route, children }) => (
  <CrashBoundary>
    <Guard route={route}>{children}</Guard>
  </CrashBoundary>
);

function Screens() {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenLayout={guarded}
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.page } }}
    />
  );
}

export default function RootLayout() {
  return (
    <AppRoot>
      <Screens />
    </AppRoot>
  );
}
