import { signInAddresses } from "@fourways/domain/schemas/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { Button } from "#src/components/button";
import { Header } from "#src/components/header";
import { Footnote } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { Segmented } from "#src/components/segmented";
import { FormField } from "#src/components/text-field";
import { useServerConfig } from "#src/hooks/use-account";
import { usePorts } from "#src/hooks/use-ports";
import { LegalLinks } from "#src/screens/support/legal-links";

import { SignInTrouble, wasUnanswered } from "./sign-in-trouble.js";
import { StepIntro } from "./step-intro.js";

const CHANNELS = {
  phone: {
    option: { value: "phone", label: "Phone", icon: "smartphone" },
    title: "What's your number?",
    promise: "We'll text you a six-digit code.\nThere's no password to remember.",
    smallPrint:
      "US and Canada only. By continuing, you agree to texts from Fourways: sign-in codes, and alerts about your leads, jobs and account, which you can turn off. Message frequency varies. Message and data rates may apply. Reply STOP to opt out, or HELP for help.",
    field: {
      label: "Phone number",
      icon: "phone",
      placeholder: "(563) 555-0142",
      inputMode: "tel",
      autoComplete: "tel",
    },
  },
  email: {
    option: { value: "email", label: "Email", icon: "mail" },
    title: "What's your email?",
    promise: "We'll email you a six-digit code.\nThere's no password to remember.",
    smallPrint: "We use it only for sign-in codes and the alerts you choose.",
    field: {
      label: "Email address",
      icon: "mail",
      placeholder: "dana@example.com",
      inputMode: "email",
      autoComplete: "email",
      autoCapitalize: "none",
      autoCorrect: false,
    },
  },
};

export function ContactStep({ onSent }) {
  const { auth } = usePorts();
  const offered = useServerConfig().sign_in_channels;
  const [chosen, setChosen] = useState("phone");
  const channel = offered.includes(chosen) ? chosen : offered[0];
  const { title, promise, smallPrint, field } = CHANNELS[channel];

  const form = useForm({
    resolver: zodResolver(z.object({ [channel]: signInAddresses[channel] })),
    defaultValues: { phone: "", email: "" },
  });
  const send = useMutation({ mutationFn: (contact) => auth.requestCode(contact) });
  const submit = form.handleSubmit((contact) => {
    if (!send.isPending) send.mutate(contact, { onSuccess: () => onSent(contact) });
  });
  // A text can get through on a signal too weak for our response.
  const mayHaveCode = wasUnanswered(send.error) || send.error?.code === "rate_limited";

  function choose(next) {
    setChosen(next);
    send.reset();
  }

  return (
    <Screen
      header={<Header title="Sign in" subtitle="Step 1 of 2" />}
      footer={
        <>
          <SignInTrouble error={send.error} />
          <Button
            label={wasUnanswered(send.error) ? "Try again" : "Send code"}
            busy={send.isPending}
            onPress={submit}
          />
          {mayHaveCode && (
            <Button label="I have a code" variant="link" onPress={form.handleSubmit(onSent)} />
          )}
        </>
      }
    >
      <StepIntro title={title}>{promise}</StepIntro>
      {offered.length > 1 && (
        <Segmented
          label="Sign in with"
          options={offered.map((name) => CHANNELS[name].option)}
          value={channel}
          onChange={choose}
        />
      )}
      <FormField
        key={channel}
        control={form.control}
        name={channel}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...field}
      />
      <Footnote icon="shield-check" tone="success">
        {smallPrint}
      </Footnote>
      <LegalLinks caption="By signing in, you accept our" />
    </Screen>
  );
}
