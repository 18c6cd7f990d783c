import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ShowingCache } from "#src/components/last-updated";
import { OverlayHost } from "#src/components/overlay";
import { colors } from "#src/design/tokens";
import { useSessionCleanup, useUser } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";

import { AccountSync } from "./account-sync.js";
import { DraftSender } from "./draft-sender.js";
import { JobSync } from "./job-sync.js";
import { LiveUpdates } from "./live-updates.js";
import { OfflineBanner } from "./offline-banner.js";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

// iOS 26 enables the full-screen back gesture, which captures drags on the map and the slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Which routes exist for whom. Anyone who lands on another is led back through the index. */
const guardedRoutes = (user) => [
  [!user, ["welcome", "sign-in"]],
  [user && !user.role, ["role", "profile-setup"]],
  [
    user?.role,
    [
      "(tabs)",
      "edit-profile",
      "blocked-accounts",
      "request/[id]/index",
      "request/[id]/chat",
      "request/[id]/receipt",
    ],
  ],
  [user?.role === "provider", ["verification"]],
  [
    user?.role === "trucker",
    [
      "new-request",
      "payment-methods",
      "request/[id]/edit",
      "request/[id]/pay",
      "request/[id]/rate",
    ],
  ],
];

export function RootLayout() {
  const user = useUser();
  const isOffline = useIsOffline();
  const paddingTop = useSafeAreaInsets().top;
  useSessionCleanup();

  return (
    <ThemeProvider value={THEME}>
      <ShowingCache value={isOffline}>
        <StatusBar style="light" />
        <OverlayHost>
          <View style={[styles.page, { paddingTop }]}>
            <OfflineBanner />
            <Stack screenOptions={SCREEN_OPTIONS}>
              <Stack.Screen name="index" />
              {guardedRoutes(user).map(([isAllowed, names]) => (
                <Stack.Protected key={names[0]} guard={Boolean(isAllowed)}>
                  {names.map((name) => (
                    <Stack.Screen key={name} name={name} />
                  ))}
                </Stack.Protected>
              ))}
            </Stack>
            {user && <AccountSync />}
            {user?.role && <LiveUpdates />}
            {user?.role && <JobSync />}
            {user?.role === "trucker" && <DraftSender />}
          </View>
        </OverlayHost>
      </ShowingCache>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
