import { formatContact, isEmail } from "@fourways/domain/phone";
import { signInSchema } from "@fourways/domain/schemas/accounts";
import { operatorAddress } from "@fourways/domain/schemas/console";
import { useState } from "react";
import * as z from "zod";

import { api, API_ROOT } from "#console/api.js";
import { startSession } from "#console/session.js";
import { Brand } from "#shared/components/brand.jsx";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const addressFormSchema = z.object({ address: operatorAddress });
const codeFormSchema = z.object({ code: signInSchema.shape.code });

const postSignIn = (address, code) =>
  api.post(`${API_ROOT}/sign-in`, { [isEmail(address) ? "email" : "phone"]: address, code });

function AddressForm({ address, onSent }) {
  const form = useApiForm(addressFormSchema, { address: address && formatContact(address) });
  const sendCode = async (values) => onSent((await postSignIn(values.address)).sent_to);
  return (
    <form className="stack" onSubmit={form.createSubmitHandler(sendCode)}>
      <p className="muted">For operators only. We&apos;ll send you a code.</p>
      <TextField
        label="Phone or email"
        autoComplete="username"
        autoFocus
        {...form.getFieldProps("address")}
      />
      <FormError message={form.error} />
      <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
        Send code
      </Button>
    </form>
  );
}

function CodeForm({ address, onBack }) {
  const form = useApiForm(codeFormSchema, { code: "" });
  const redeemCode = async ({ code }) => startSession(await postSignIn(address, code));
  return (
    <form className="stack" onSubmit={form.createSubmitHandler(redeemCode)}>
      <p className="muted">
        If {formatContact(address)} belongs to an operator, a code is on its way.
      </p>
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        hint="You stay signed in for 12 hours."
        autoFocus
        {...form.getFieldProps("code")}
      />
      <FormError message={form.error} />
      <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
        Sign in
      </Button>
      <Button variant="link" onClick={onBack}>
        Get a new code
      </Button>
    </form>
  );
}

export function SignInPage() {
  const [{ address, isSent }, setStep] = useState({ address: "", isSent: false });
  return (
    <main className="sign-in">
      <title>Sign in · Fourways Console</title>
      <Brand caption="Console" />
      <Panel variant="leading">
        <h1>Sign in</h1>
        {isSent ? (
          <CodeForm address={address} onBack={() => setStep({ address, isSent: false })} />
        ) : (
          <AddressForm
            address={address}
            onSent={(sentTo) => setStep({ address: sentTo, isSent: true })}
          />
        )}
      </Panel>
    </main>
  );
}
