/** The tab navigator. */
import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
