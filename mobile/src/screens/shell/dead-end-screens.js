import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";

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

export const CrashScreen = ({ retry }) => (
  <DeadEnd
    icon="construction"
    tone="amber"
    title="This screen hit a snag"
    message="Your requests, jobs and drafts are safe."
    onLeave={retry}
  />
);
