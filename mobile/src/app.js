import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { fonts } from "#src/design/fonts";
import { Ports } from "#src/hooks/use-ports";
import { useSession } from "#src/state/session";

const routes = require.context("../app");

/** The whole app. An entry point hands it its ports, and restores or begins their session. */
export function App({ ports }) {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const queryClient = useSession((session) => session.queryClient);
  if (!queryClient || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <Ports value={ports}>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </Ports>
    </GestureHandlerRootView>
  );
}
