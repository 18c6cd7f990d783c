import { Tabs } from "expo-router/js-tabs";

import { TabBarClearance } from "#src/components/screen";
import { TabBar } from "#src/components/tab-bar";
import { space, tabBarHeight } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { useUnreadCount } from "#src/hooks/use-unread-count";

export function TabsLayout() {
  const { role } = useUser();
  const tabs = [
    { name: "home", label: "Home", icon: "house", role: "trucker" },
    { name: "leads", label: "Leads", icon: "radar", role: "provider" },
    { name: "jobs", label: "Jobs", icon: "wrench", role: "provider" },
    { name: "earnings", label: "Earnings", icon: "wallet", role: "provider" },
    { name: "notifications", label: "Notifications", icon: "bell", role, count: useUnreadCount() },
    { name: "settings", label: "Settings", icon: "settings", role },
  ];

  return (
    <TabBarClearance value={tabBarHeight + space.sm}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs.filter((tab) => tab.role === role)}
            current={state.routes[state.index].name}
            onSelect={navigation.navigate}
          />
        )}
      >
        {tabs.map((tab) => (
          <Tabs.Protected key={tab.name} guard={tab.role === role}>
            <Tabs.Screen name={tab.name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabBarClearance>
  );
}
