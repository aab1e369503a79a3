import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../../src/components/shell/TabBar.js';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="sessions" />
      <Tabs.Screen name="reflect" />
      <Tabs.Screen name="explore" />
    </Tabs>
  );
}
