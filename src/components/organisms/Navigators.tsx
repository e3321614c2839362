import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '../../theme';
import { BottomTabBar } from './BottomTabBar';

export function TabNavigator() {
  const sceneStyle = { backgroundColor: useTheme().colors.background };
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <BottomTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="settings" options={{ popToTopOnBlur: true }} />
    </Tabs>
  );
}

export function StackNavigator() {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
