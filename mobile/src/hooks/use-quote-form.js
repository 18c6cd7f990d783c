import {
  getLineUpdates,
  getStartingQuote,
  offerLines,
  quoteFormSchema,
} from "@fourways/domain/quote-form";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { showFailure } from "./show-failure.js";
import { useUser } from "./use-account.js";
import { useFormDraft } from "./use-form-draft.js";
import { useSendQuote } from "./use-quotes.js";

/** Keeps the lines of `form`, a restored draft's too, in step with the callout fee and the answers. */
function useCurrentLines({ control, setValue, trigger, formState: { isSubmitted } }, offeredLines) {
  const lines = useWatch({ control, name: "line_items" });
  // The form revalidates only the edited field, but the price follows from every line.
  const revalidate = useEffectEvent(() => isSubmitted && trigger(["price_cents", "line_items"]));

  useEffect(() => {
    for (const [index, line] of lines.entries()) {
      for (const [field, value] of Object.entries(getLineUpdates(line, offeredLines))) {
        setValue(`line_items.${index}.${field}`, value);
      }
    }
  }, [lines, offeredLines, setValue]);
  useEffect(() => void revalidate(), [lines]);
}

/** The form for a provider's next quote on `request`, filled in with what they charged last. */
export function useQuoteForm({ request, type, lastQuote }) {
  const { callout_fee_cents } = useUser().provider;
  const { answers } = request;
  const rates = lastQuote?.rates;
  const offeredLines = useMemo(
    () => offerLines({ presets: type.presets, answers, rates, callout_fee_cents }),
    [type.presets, answers, rates, callout_fee_cents],
  );
  const form = useForm({
    resolver: zodResolver(quoteFormSchema),
    defaultValues: getStartingQuote({ type, request, lastQuote, offeredLines }),
  });
  useCurrentLines(form, offeredLines);
  const forgetDraft = useFormDraft(`quote/${request.id}/${request.quotes.length}`, form);

  // Every try carries the same id, so a lost response cannot make a second quote.
  const [id] = useState(randomUUID);
  const send = useSendQuote(request.id);
  const shown = {
    request_version: request.version,
    expected_callout_fee_cents: callout_fee_cents ?? 0,
  };
  const submit = form.handleSubmit((offer) =>
    send
      .mutateAsync({ id, ...offer, ...shown })
      .then(forgetDraft, (error) => showFailure(form, error)),
  );

  return { form, offeredLines, submit };
}
