import { offerLines, quoteFormSchema, startingQuote } from "@fourways/domain/quote-form";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { showFailure } from "./show-failure.js";
import { useUser } from "./use-account.js";
import { useFormDraft } from "./use-form-draft.js";
import { useSendQuote } from "./use-quotes.js";

/** The form for a provider's next quote on `request`, filled in with what they charged last. */
export function useQuoteForm({ request, presets, lastQuote }) {
  const { callout_fee_cents } = useUser().provider;
  const offeredLines = offerLines({
    presets,
    answers: request.answers,
    rates: lastQuote?.rates,
    callout_fee_cents,
  });
  const form = useForm({
    resolver: zodResolver(quoteFormSchema),
    defaultValues: startingQuote({ withdrawn: request.quotes.at(-1), lastQuote, offeredLines }),
  });
  const forgetDraft = useFormDraft(`quote/${request.id}/${request.quotes.length}`, form);

  // Every try carries the same id, so a lost response cannot make a second quote.
  const [id] = useState(randomUUID);
  const send = useSendQuote(request.id);
  const submit = form.handleSubmit((offer) =>
    send.mutateAsync({ id, ...offer }).then(forgetDraft, (error) => showFailure(form, error)),
  );

  return { form, offeredLines, submit };
}
