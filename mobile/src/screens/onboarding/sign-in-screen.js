import { signInSchema } from "@fourways/domain/schemas/accounts";
import { router, useLocalSearchParams } from "expo-router";

import { CodeStep } from "./code-step.js";
import { ContactStep } from "./contact-step.js";

// Each step is a screen of the stack, so that the phone's own Back returns to what was typed.
const askForCode = (contact) => router.push({ pathname: "/sign-in", params: contact });

export function SignInScreen() {
  const { phone, email } = useLocalSearchParams();
  const { data: contact } = signInSchema.safeParse({ phone, email });
  return contact ? <CodeStep contact={contact} /> : <ContactStep onSent={askForCode} />;
}
