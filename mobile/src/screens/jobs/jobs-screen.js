import { router } from "expo-router";

import { Button } from "#src/components/button";
import { TabHeader } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { RequestList } from "#src/screens/request/request-list";

export const JobsScreen = () => (
  <Screen scroll={false} header={<TabHeader title="Jobs" />}>
    <RequestList
      empty={
        <EmptyState
          icon="wrench"
          title="No jobs yet"
          message="A job lands here as soon as a driver accepts your quote."
        >
          <Button
            label="See leads"
            variant="secondary"
            size="compact"
            onPress={() => router.navigate("/leads")}
          />
        </EmptyState>
      }
    />
  </Screen>
);
