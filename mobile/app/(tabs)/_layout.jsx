import { Tabs } from 'expo-router';
import { TabGuard } from '../../components/shell/Guard';
import { TabBar } from '../../components/shell/TabBar';
import { TabScene } from '../../components/shell/TabScene';

const guarded = ({ route, children }) => (
  <TabScene name={route.name}>
    <TabGuard routeName={route.name}>{children}</TabGuard>
  </TabScene>
);

export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
    />
  );
}
