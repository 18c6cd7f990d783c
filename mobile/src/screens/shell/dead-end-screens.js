import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { useIsOffline } from "#src/hooks/use-connection";

const DeadEnd = ({ onLeave, ...state }) => (
  <Screen
    contentStyle={{ justifyContent: "center" }}
    footer={<Button label="Back to Fourways" onPress={onLeave} />}
  >
    <EmptyState {...state} />
  </Screen>
);

export const NotFoundScreen = () => (
  <DeadEnd
    icon="compass"
    title="This road doesn't go through"
    message="The link is old or mistyped."
    onLeave={() => router.replace("/")}
  />
);

export function CrashScreen({ retry }) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  function restartApp() {
    // A cached response that caused the error would cause it again before it could be refetched.
    // Offline, the cache is the only copy of the user's jobs, so it is kept.
    if (!isOffline) queryClient.removeQueries();
    retry();
  }

  return (
    <DeadEnd
      icon="construction"
      tone="amber"
      title="This screen hit a snag"
      message="Your requests, jobs and drafts are safe."
      onLeave={restartApp}
    />
  );
}
