import { memo } from "react";

import { TabHeader } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { RequestList } from "#src/screens/request/request-list";
import { SeeLeadsButton } from "#src/screens/request/see-leads-button";

export const JobsScreen = memo(function JobsScreen() {
  return (
    <Screen scroll={false} header={<TabHeader title="Jobs" />}>
      <RequestList
        empty={
          <EmptyState
            icon="wrench"
            title="No jobs yet"
            message="A job lands here as soon as a driver accepts your quote."
          >
            <SeeLeadsButton />
          </EmptyState>
        }
      />
    </Screen>
  );
});
