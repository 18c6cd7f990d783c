import { router } from "expo-router";
import { memo, useState } from "react";

import { Button } from "#src/components/button";
import { BrandHeader } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { useUser } from "#src/hooks/use-account";
import { usePorts } from "#src/hooks/use-ports";
import { DraftCard } from "#src/screens/new-request/draft-card";
import { PaymentPrompts } from "#src/screens/payment/payment-prompts";
import { ExistingDraftSheet } from "#src/screens/new-request/existing-draft-sheet";
import { RequestList } from "#src/screens/request/request-list";
import { clearDraft, hasEntries, useRequestDraft } from "#src/state/request-draft";

import { CoverageMap } from "./coverage-map.js";
import { Shortcuts } from "./shortcuts.js";
import { SuspendedHeader } from "./suspended-header.js";

export const HomeScreen = memo(function HomeScreen() {
  const { truck_unit, display_name, suspension } = useUser();
  const { camera } = usePorts();
  const draft = useRequestDraft((state) => (hasEntries(state.draft) ? state.draft : null));
  // The route of a new request, while the trucker is asked about the draft that it would replace.
  const [pendingPath, setPendingPath] = useState(null);
  if (pendingPath && !draft) setPendingPath(null);

  function openBlankForm(path) {
    clearDraft(camera);
    router.push(path);
  }
  const startRequest = draft ? setPendingPath : openBlankForm;

  return (
    <Screen scroll={false} header={<BrandHeader subtitle={truck_unit ?? display_name} />}>
      <RequestList
        header={
          suspension ? (
            <SuspendedHeader />
          ) : (
            <>
              {/* Both together would push Get Help behind the tab bar on a small phone. */}
              {draft ? <DraftCard /> : <CoverageMap />}
              <Button
                label="Get Help"
                icon="siren"
                size="hero"
                onPress={() => startRequest("/new-request")}
              />
              <Shortcuts onSelect={(code) => startRequest(`/new-request?type=${code}`)} />
              <PaymentPrompts />
            </>
          )
        }
        empty={
          suspension ? null : (
            <EmptyState
              icon="truck"
              title="No requests yet"
              message="When you need a hand, tap Get Help. Nearby providers answer with firm prices."
            />
          )
        }
      />
      {pendingPath && draft && (
        <ExistingDraftSheet
          draft={draft}
          onReplace={() => openBlankForm(pendingPath)}
          onClose={() => setPendingPath(null)}
        />
      )}
    </Screen>
  );
});
