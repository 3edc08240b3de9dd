import { Stack } from 'expo-router';
import { Try } from 'expo-router/build/views/Try';
import { AppRoot } from '../components/shell/AppRoot';
import { Crashed } from '../components/ui/Failures';
import { Guard } from '../components/shell/Guard';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../styles/theme';

export { Crashed as ErrorBoundary };

const guarded = ({ route, children }) => (
  <Try catch={Crashed}>
    <Guard routeName={route.name}>{children}</Guard>
  </Try>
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
