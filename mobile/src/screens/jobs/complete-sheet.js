import { formatMoney } from "@fourways/domain/money";

import { Notice } from "#src/components/notice";
import { ConfirmSheet } from "#src/components/sheet";
import { useFinalPhoto } from "#src/hooks/use-final-photo";
import { FinalPhoto } from "#src/screens/photos/final-photo";

export function CompleteSheet({ request, confirm, ...sheet }) {
  const finalPhoto = useFinalPhoto(request);
  const unanswered = request.extras.filter(({ status }) => status === "pending");

  return (
    <ConfirmSheet
      title="Is the work done?"
      message={`This charges the driver the ${formatMoney(request.total_cents)} that they approved.`}
      confirm={{
        label: "Complete job",
        icon: "circle-check",
        disabled: finalPhoto.isPending,
        ...confirm,
      }}
      {...sheet}
    >
      {unanswered.map(({ id, description, amount_cents }) => (
        <Notice
          key={id}
          icon="triangle-alert"
          title={`Not approved: ${description}`}
          message={`Complete now and its ${formatMoney(amount_cents)} won't be charged.`}
        />
      ))}
      <FinalPhoto {...finalPhoto} />
    </ConfirmSheet>
  );
}
