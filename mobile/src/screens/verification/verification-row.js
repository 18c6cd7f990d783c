import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";
import { useVerification } from "#src/hooks/use-verification";

import { describeVerification } from "./describe-verification.js";

function describeRow(verification) {
  if (!verification) return { icon: "badge-check", title: "Verification" };
  const summary = describeVerification(verification);
  if (verification.status === "none")
    return { ...summary, title: "Get verified", caption: summary.title };
  if (verification.status === "pending") return { ...summary, title: "Verification in review" };
  return summary;
}

export function VerificationRow() {
  const { data } = useVerification();
  return (
    <ListRow {...describeRow(data)} lines={2} onPress={() => router.navigate("/verification")} />
  );
}
