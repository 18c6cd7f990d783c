import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { fonts } from "#src/design/fonts";
import { recordActivity } from "#src/hooks/use-is-attended";
import { Ports } from "#src/hooks/use-ports";
import { useSession } from "#src/state/session";

const routes = require.context("../app");

/**
 * The router evaluates a route's modules on its first visit, which would delay that tap. This
 * evaluates them beforehand, one route per task so that input is not blocked. Returns a cancel function.
 */
function preloadRoutes() {
  let timer;
  function scheduleRoutes([key, ...remainingKeys]) {
    timer = setTimeout(() => {
      routes(key);
      if (remainingKeys.length > 0) scheduleRoutes(remainingKeys);
    });
  }
  scheduleRoutes(routes.keys());
  return () => clearTimeout(timer);
}

/** The whole app. An entry point hands it its ports, and restores or begins their session. */
export function App({ ports }) {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const queryClient = useSession((session) => session.queryClient);
  const isReady = Boolean(queryClient && (areFontsLoaded || fontError));
  useEffect(() => {
    if (isReady) return preloadRoutes();
  }, [isReady]);
  if (!isReady) return null;

  return (
    // The capture handler observes every touch, and claims none.
    <GestureHandlerRootView onStartShouldSetResponderCapture={recordActivity}>
      <KeyboardProvider>
        <Ports value={ports}>
          <QueryClientProvider client={queryClient}>
            <ExpoRoot context={routes} />
          </QueryClientProvider>
        </Ports>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
