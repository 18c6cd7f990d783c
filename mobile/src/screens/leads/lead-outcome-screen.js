import { formatMoney } from "@fourways/domain/money";
import { router, useLocalSearchParams } from "expo-router";

import { Button } from "#src/components/button";
import { Header } from "#src/components/header";
import { ListRow } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { Text } from "#src/components/text";
import { useAccountChange } from "#src/hooks/use-account";
import { useLeadOutcome } from "#src/hooks/use-lead-outcome";
import { RequestFallback } from "#src/screens/request/request-fallback";

const EXPLANATIONS = {
  taken: {
    icon: "user",
    title: "The driver chose another provider",
    message: "There's nothing more to do on this one.",
  },
  cancelled: {
    icon: "ban",
    title: "This request was cancelled",
    message: "It ended before anyone was booked.",
  },
  expired: {
    icon: "hourglass",
    title: "This request ran out of time",
    message: "The driver didn't book anyone.",
  },
  off_duty: {
    icon: "power",
    tone: "amber",
    title: "You're off duty",
    message: "This lead is still open. Go on duty to see it and send a quote.",
  },
  suspended: {
    icon: "lock",
    tone: "danger",
    title: "Your account is suspended",
    message: "You can't open leads for now. Settings says why.",
  },
  unmatched: {
    icon: "radar",
    title: "This is no longer one of your leads",
    message: "It's still open, but it doesn't match your shop anymore.",
  },
  available: {
    icon: "radar",
    tone: "accent",
    title: "You can open this again",
    message: "Something changed a moment ago.",
  },
};

const QUOTE_STATUS_LABELS = {
  pending: "Pending",
  accepted: "Accepted",
  declined: "Not accepted",
  withdrawn: "Withdrawn",
  expired: "Expired",
};

/** Takes the place of a lead that `requestQuery` found hidden or expired. */
export function LeadOutcomeScreen({ requestQuery }) {
  const query = useLeadOutcome(useLocalSearchParams().id);
  const availability = useAccountChange("/me/availability");
  const request = requestQuery.data;
  // With no signal, the saved copy still shows that the request has expired.
  const savedOutcome = query.isError &&
    request?.status === "expired" && { ...request, reason: "expired" };
  const outcome = query.data ?? savedOutcome;
  if (!outcome) return <RequestFallback title="Job" query={query} />;

  const action = {
    off_duty: {
      label: "Go on duty",
      busy: availability.isPending,
      onPress: () => availability.mutate({ available: true }),
    },
    suspended: { label: "Open Settings", onPress: () => router.dismissTo("/settings") },
    available: { label: "Open it", onPress: () => requestQuery.refetch() },
  }[outcome.reason] ?? { label: "See leads", onPress: () => router.dismissTo("/leads") };

  return (
    <Screen
      header={<Header title={outcome.service_label} />}
      onRefresh={query.refetch}
      footer={
        <>
          <ErrorNotice error={availability.error} />
          <Button guardKey={outcome.reason} {...action} />
        </>
      }
    >
      {outcome.quote && (
        <ListRow
          icon={outcome.service_icon}
          title="Your quote"
          caption={QUOTE_STATUS_LABELS[outcome.quote.status]}
        >
          <Text variant="heading" weight="bold" figures>
            {formatMoney(outcome.quote.price_cents)}
          </Text>
        </ListRow>
      )}
      <EmptyState tone="muted" {...EXPLANATIONS[outcome.reason]} />
    </Screen>
  );
}
