import { Tabs } from "expo-router/js-tabs";

import { TabBarClearance } from "#src/components/screen";
import { TabBar } from "#src/components/tab-bar";
import { space, tabBarHeight } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { useUnreadCount } from "#src/hooks/use-unread-count";

// A tab with no `role` is for both.
const TABS = [
  { name: "home", label: "Home", icon: "house", role: "trucker" },
  { name: "leads", label: "Leads", icon: "radar", role: "provider" },
  { name: "jobs", label: "Jobs", icon: "wrench", role: "provider" },
  { name: "earnings", label: "Earnings", icon: "wallet", role: "provider" },
  { name: "notifications", label: "Notifications", icon: "bell" },
  { name: "settings", label: "Settings", icon: "settings" },
];

const isTabOfRole = (tab, role) => (tab.role ?? role) === role;

/** Reads the unread count itself, so that a change to it does not render the navigator again. */
function RoleTabBar({ role, state, navigation }) {
  const count = useUnreadCount();
  const tabs = TABS.filter((tab) => isTabOfRole(tab, role)).map((tab) =>
    tab.name === "notifications" ? { ...tab, count } : tab,
  );
  return (
    <TabBar tabs={tabs} current={state.routes[state.index].name} onSelect={navigation.navigate} />
  );
}

export function TabsLayout() {
  const { role } = useUser();
  return (
    <TabBarClearance value={tabBarHeight + space.sm}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <RoleTabBar role={role} {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Protected key={tab.name} guard={isTabOfRole(tab, role)}>
            <Tabs.Screen name={tab.name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabBarClearance>
  );
}
