import { Tabs } from 'expo-router';
import { TabGuard } from '../../components/shell/Guard';
import { TabBar } from '../../components/shell/TabBar';
import { TabScene } from '../../components/shell/TabScene';
import { useTheme } from '../../styles/theme';

const guarded = ({ route, children }) => (
  <TabScene>
    <TabGuard routeName={route.name}>{children}</TabGuard>
  </TabScene>
);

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
