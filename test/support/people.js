import { randomUUID } from "node:crypto";

import { findOrCreateUser } from "@fourways/backend/features/accounts/account-sql";
import { startSession } from "@fourways/backend/features/accounts/sessions";
import { signInOperator } from "@fourways/dev/sign-in-without-code";

import { verify } from "./trust.js";

/** The shoulder of I-80 at Walcott, Iowa. */
export const WALCOTT = { lat: 41.6165, lng: -90.783 };

const MILES_IN_A_DEGREE = 69.0934;
export const northOf = ({ lat, lng }, miles) => ({ lat: lat + miles / MILES_IN_A_DEGREE, lng });

let phonesIssued = 0;
export const newPhone = () => `+1563556${String(phonesIssued++).padStart(4, "0")}`;

/** Each person is an API client and an actor, with their `phone` and the `profile` they saved. */
export function peopleOf({ context, client }) {
  async function newcomer() {
    const phone = newPhone();
    const { id } = await findOrCreateUser(
      context.db,
      { channel: "phone", address: phone },
      context.clock.now(),
    );
    return { ...client(await startSession(context, id)), id, phone };
  }

  async function member(fields) {
    const person = await newcomer();
    const profile = { phone: person.phone, ...fields };
    await person.put("/me/profile", profile);
    return { ...person, kind: profile.role, profile };
  }

  const provider = ({ base = northOf(WALCOTT, 11), ...fields } = {}) =>
    member({
      role: "provider",
      business_name: "Quad Cities Tire",
      service_types: ["towing", "mechanical", "tire", "wash", "hose", "other"],
      base_lat: base.lat,
      base_lng: base.lng,
      base_address: "Dixon, IA",
      ...fields,
    });

  return {
    newcomer,
    async operator({ name = "Sam Ortiz" } = {}) {
      const address = `${randomUUID()}@fourways.example`;
      const { id, token } = await signInOperator(context, { channel: "email", address, name });
      return { ...client(token), kind: "operator", id, address, name };
    },
    trucker: (fields) =>
      member({
        role: "trucker",
        display_name: "Dana Reyes",
        truck_unit: "Unit 4471 · Cascadia",
        ...fields,
      }),
    provider,
    async verifiedProvider(fields) {
      const person = await provider(fields);
      await verify({ context }, person);
      return person;
    },
  };
}
