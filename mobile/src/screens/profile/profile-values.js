import { formatPhone } from "@fourways/domain/phone";
import {
  BASE_FIELDS,
  CALLOUT_FEE_CENTS,
  NEW_PROVIDER,
  providerProfileSchema,
  SET_YOUR_BASE,
  truckerProfileSchema,
} from "@fourways/domain/schemas/accounts";
import { typedMoney } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { UNPICKED_SEARCH_MESSAGE } from "#src/screens/places/pin-picker";
import { pickChangedFields } from "#src/services/changed-fields";

const { base_lat, base_lng, base_address, ...providerFields } = providerProfileSchema.shape;

/** Each reads a role's form, and yields the body of `PUT /me/profile`. */
export const PROFILE_FORMS = {
  trucker: truckerProfileSchema,
  provider: z
    .object({
      ...providerFields,
      base: z.object({ lat: base_lat, lng: base_lng, address: base_address }, SET_YOUR_BASE),
      base_search: z.string().trim().max(0, UNPICKED_SEARCH_MESSAGE),
      callout_fee_cents: z.preprocess(
        (typed) => typed.trim() || null,
        typedMoney(CALLOUT_FEE_CENTS).nullable(),
      ),
    })
    .transform(({ base, base_search, ...rest }) => ({
      ...rest,
      base_lat: base.lat,
      base_lng: base.lng,
      base_address: base.address,
    })),
};

const truckerValues = (user) => ({
  display_name: user.display_name ?? "",
  truck_unit: user.truck_unit ?? "",
});

function providerValues({ provider }) {
  const { radius_miles, callout_fee_cents: fee } = provider ?? NEW_PROVIDER;
  return {
    business_name: provider?.business_name ?? "",
    service_types: provider?.service_types ?? [],
    base: provider && {
      lat: provider.base_lat,
      lng: provider.base_lng,
      address: provider.base_address,
    },
    base_search: "",
    radius_miles,
    callout_fee_cents: fee === null ? "" : (fee / 100).toFixed(2),
  };
}

/** What the form for `role` starts with. Only the first one asks about alerts. */
export function startingValues(user, role) {
  const phone = user.phone ?? (user.identity.channel === "phone" && user.identity.address);
  return {
    role,
    phone: phone ? formatPhone(phone) : "",
    ...(role === "trucker" ? truckerValues(user) : providerValues(user)),
    ...(!user.role && { alerts_enabled: user.alerts_enabled }),
  };
}

/** The body of `PATCH /me/profile` that turns `user` into `profile`. A base changes as a whole. */
export function getProfileChanges(profile, user) {
  const changes = pickChangedFields(profile, { ...user, ...user.provider });
  if (BASE_FIELDS.some((field) => field in changes)) {
    for (const field of BASE_FIELDS) changes[field] = profile[field];
  }
  return { ...changes, role: profile.role };
}
