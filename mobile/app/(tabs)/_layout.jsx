import { Tabs } from 'expo-router';
import { TabGuard } from '../../components/shell/Guard';
import { TabBar } from '../../components/shell/TabBar';
import { useTheme } from '../../styles/theme';

const guarded = ({ route, children }) => <TabGuard routeName={route.name}>{children}</TabGuard>;

export default function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    />
  );
}
