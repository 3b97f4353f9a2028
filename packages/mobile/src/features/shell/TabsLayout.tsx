import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TAB_NAMES, TopTabBar } from "./TopTabBar.tsx";

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TopTabBar
      activeName={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false, tabBarPosition: "top" }}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
