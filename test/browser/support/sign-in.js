/** From Welcome, signs in with the code that is sent to `number`, which is in E.164. */
export async function signInByCode(phone, { outbox }, number) {
  await phone.tapOn("Sign in");
  await phone.enter("Phone number", number);
  await phone.tapOn("Send code");
  await phone.sees("Enter your code");
  await phone.enter("Code", outbox.lastCodeFor(number));
}

/** Everything on the phone, keys and values, in the part of its storage that `shelf` names. */
export const storedOn = (phone, shelf = "") =>
  phone.evaluate(
    (name) => JSON.stringify(Object.entries(sessionStorage).filter(([key]) => key.includes(name))),
    shelf,
  );
