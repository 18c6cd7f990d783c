import { formatContact } from "@fourways/domain/phone";
import { CODE_LENGTH, CODE_MINUTES } from "@fourways/domain/schemas/accounts";
import { SECOND } from "@fourways/domain/time";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { Button } from "#src/components/button";
import { goBack, Header } from "#src/components/header";
import { Row } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { useNow } from "#src/hooks/use-now";
import { usePorts } from "#src/hooks/use-ports";

import { CodeInput } from "./code-input.js";
import { SignInTrouble, wasUnanswered } from "./sign-in-trouble.js";
import { StepIntro } from "./step-intro.js";

const RESEND_SECONDS = 30;

function ResendButton({ sentAt, ...button }) {
  const waited = Math.max(0, Math.floor((useNow(SECOND) - sentAt) / SECOND));
  if (waited >= RESEND_SECONDS)
    return <Button label="Send a new code" variant="link" {...button} />;
  return (
    <Text variant="label" weight="medium" tone="muted" figures>
      New code in {RESEND_SECONDS - waited} s
    </Text>
  );
}

export function CodeStep({ contact }) {
  const { auth, session } = usePorts();
  const [code, setCode] = useState("");
  const [sentAt, setSentAt] = useState(Date.now);

  const signIn = useMutation({
    mutationFn: async (digits) => session.begin(await auth.signIn(contact, digits)),
    onError: (error) => error.fields?.code && setCode(""),
  });
  const resend = useMutation({
    mutationFn: () => auth.requestCode(contact),
    onMutate: () => signIn.reset(),
    onSuccess() {
      setSentAt(Date.now());
      setCode("");
    },
  });

  function enter(digits) {
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    resend.reset();
    if (digits.length === CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  return (
    <Screen
      header={<Header title="Sign in" subtitle="Step 2 of 2" />}
      footer={
        <>
          <SignInTrouble error={signIn.error ?? resend.error} />
          <Button
            label={wasUnanswered(signIn.error) ? "Try again" : "Sign in"}
            busy={signIn.isPending}
            disabled={code.length < CODE_LENGTH}
            onPress={() => signIn.mutate(code)}
          />
        </>
      }
    >
      <StepIntro title="Enter your code">
        We sent it to <Text weight="semibold">{formatContact(contact.phone ?? contact.email)}</Text>
        .{"\n"}It works for {CODE_MINUTES} minutes.
      </StepIntro>
      <CodeInput value={code} onChange={enter} isInvalid={Boolean(signIn.error?.fields?.code)} />
      <Row justify="space-between" wrap>
        <ResendButton sentAt={sentAt} busy={resend.isPending} onPress={() => resend.mutate()} />
        <Button
          label={contact.phone ? "Change number" : "Change email"}
          variant="link"
          onPress={goBack}
        />
      </Row>
      {resend.isSuccess && (
        <Notice
          tone="success"
          icon="check"
          message="A new code is on its way. Use whichever gets to you first."
        />
      )}
    </Screen>
  );
}
