import { typedMinutes } from "@fourways/domain/quote-form";
import { after, MINUTE } from "@fourways/domain/time";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { ConfirmSheet } from "#src/components/sheet";
import { formatJobMoment } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useUpdateEta } from "#src/hooks/use-job-step";
import { ArrivalField } from "#src/screens/quotes/arrival-field";

const formSchema = z.object({ eta_minutes: typedMinutes });
const USUAL_MINUTES = ["10", "20", "35", "60"];

export function UpdateArrivalSheet({ request, now, onClose }) {
  const update = useUpdateEta(request.id);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { eta_minutes: "" } });
  const typed = useWatch({ control: form.control, name: "eta_minutes" });
  const minutes = typedMinutes.safeParse(typed).data;
  const formatTime = (time) => formatJobMoment(time, request, now);

  return (
    <ConfirmSheet
      title="When will you get there?"
      message={`The driver is told right away. Lateness still counts from the ${formatTime(request.promised_at)} that you promised.`}
      confirm={{
        label: minutes
          ? `Tell the driver ${formatTime(after(now, minutes * MINUTE))}`
          : "Tell the driver",
        busy: update.isPending,
        offline: useIsOffline(),
        onPress: form.handleSubmit((eta) => update.mutate(eta, { onSuccess: onClose })),
      }}
      error={update.error}
      onClose={onClose}
    >
      <ArrivalField control={form.control} label="Minutes from now" choices={USUAL_MINUTES} />
    </ConfirmSheet>
  );
}
