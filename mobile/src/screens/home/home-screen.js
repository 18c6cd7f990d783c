import { router } from "expo-router";

import { Button } from "#src/components/button";
import { BrandHeader } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { useUser } from "#src/hooks/use-account";
import { DraftCard } from "#src/screens/new-request/draft-card";
import { PaymentPrompts } from "#src/screens/payment/payment-prompts";
import { RequestList } from "#src/screens/request/request-list";
import { hasEntries, useRequestDraft } from "#src/state/request-draft";

import { CoverageMap } from "./coverage-map.js";
import { Shortcuts } from "./shortcuts.js";
import { SuspendedHeader } from "./suspended-header.js";

export function HomeScreen() {
  const { truck_unit, display_name, suspension } = useUser();
  const hasDraft = useRequestDraft(({ draft }) => hasEntries(draft));
  return (
    <Screen scroll={false} header={<BrandHeader subtitle={truck_unit ?? display_name} />}>
      <RequestList
        header={
          suspension ? (
            <SuspendedHeader />
          ) : (
            <>
              {/* Both together would push Get Help behind the tab bar on a small phone. */}
              {hasDraft ? <DraftCard /> : <CoverageMap />}
              <Button
                label="Get Help"
                icon="siren"
                size="hero"
                onPress={() => router.push("/new-request")}
              />
              <PaymentPrompts />
              <Shortcuts />
            </>
          )
        }
        empty={
          <EmptyState
            icon="truck"
            title="No requests yet"
            message="When you need a hand, tap Get Help. Nearby providers answer with firm prices."
          />
        }
      />
    </Screen>
  );
}
