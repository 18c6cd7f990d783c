import { formatCoordinates } from "@fourways/domain/geo";
import { NEW_PROVIDER } from "@fourways/domain/schemas/accounts";
import { isIdentityChange } from "@fourways/domain/verification";

import { publishAccountChange } from "#src/features/accounts/account-events";
import {
  findAccount,
  lockUser,
  updateUser,
  upsertProviderProfile,
} from "#src/features/accounts/account-sql";
import { publishPartyChange } from "#src/features/chat/party-change";
import { addressOf } from "#src/features/places/address-of";
import { inheritLiabilities } from "#src/features/liabilities/inherit-liabilities";
import {
  createQuotesAtStakeError,
  withdrawUnmatchedQuotes,
} from "#src/features/quotes/withdraw-quote";
import { incrementVersionsOfUser } from "#src/features/requests/request-sql";
import { assertServicesOffered } from "#src/features/service-types/offered-services";
import { clearVerifiedUntil, replacePendingId } from "#src/features/verification/verification-sql";
import { transact } from "#src/platform/context";
import { conflict, unauthenticated } from "#src/platform/errors";

import { countAreaChange } from "./area-limit.js";
import { updateAreaSetTime, updateDerivedColumns } from "./profile-sql.js";

const FIELDS_IN_REQUEST_VIEW = ["display_name", "business_name", "phone", "truck_unit"];
const AREA_FIELDS = ["base_lat", "base_lng", "radius_miles"];

const isAreaChange = (storedProfile, profile) =>
  AREA_FIELDS.some((field) => profile[field] !== storedProfile?.[field]);

/** Merges `changes` into the stored profile, so an omitted field keeps its value. */
export const saveProfile = (context, actor, changes) =>
  transact(context, async (tx) => {
    if (!(await lockUser(tx.db, actor.id))) throw unauthenticated();
    const account = await findAccount(tx.db, actor.id);
    const stored = { ...account, ...account.provider };
    const profile = { ...stored, ...(await resolveBaseAddress(tx, changes)) };
    if (account.role && account.role !== profile.role) {
      throw conflict("role_fixed", "An account's role cannot be changed.");
    }

    await updateUser(tx.db, actor.id, profile);
    if (profile.role === "provider") await saveBusiness(tx, actor, account, profile);
    if (!account.role) await inheritLiabilities(tx, { ...account, role: profile.role });
    if (FIELDS_IN_REQUEST_VIEW.some((field) => profile[field] !== stored[field])) {
      await incrementVersionsOfUser(tx.db, actor.id);
      if (account.role) await publishPartyChange(tx, { id: actor.id, kind: account.role });
    }
    publishAccountChange(tx, [actor.id]);
    return findAccount(tx.db, actor.id);
  });

/** A base that was saved before the phone's own lookup finished has its coordinates as its address. */
async function resolveBaseAddress(tx, changes) {
  const base = { lat: changes.base_lat, lng: changes.base_lng };
  if (!changes.base_address || changes.base_address !== formatCoordinates(base)) return changes;
  return { ...changes, base_address: await addressOf(tx, base) };
}

async function saveBusiness(tx, actor, account, profile) {
  await assertServicesOffered(tx.db, profile.service_types, account.provider?.service_types);
  await upsertProviderProfile(tx.db, account.id, { ...NEW_PROVIDER, ...profile });
  await updateDerivedColumns(tx.db, account.id);
  if (account.provider) await applyChangeRules(tx, account.provider, profile);
  if (isAreaChange(account.provider, profile)) {
    await updateAreaSetTime(tx.db, account.id, tx.clock.now());
  }

  const withdrawnCount = await withdrawUnmatchedQuotes(tx, actor, account.id);
  if (profile.keep_quotes && withdrawnCount > 0) {
    throw createQuotesAtStakeError(withdrawnCount);
  }
}

async function applyChangeRules(tx, storedProfile, profile) {
  const providerId = storedProfile.user_id;
  if (isAreaChange(storedProfile, profile)) await countAreaChange(tx, providerId);
  if (isIdentityChange(storedProfile, profile)) {
    await clearVerifiedUntil(tx.db, providerId);
    await replacePendingId(tx.db, providerId);
  }
}
