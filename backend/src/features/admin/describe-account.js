import { describeTrackRecord } from "@fourways/domain/track-record";
import { getExpiryDate } from "@fourways/domain/verification";

import { findAccount } from "#src/features/accounts/account-sql";
import { selectProviderSummary } from "#src/features/accounts/provider-summary-sql";
import { showVerification } from "#src/features/verification/show-verification";

async function getProviderFields(context, profile) {
  const { status, verified_until, submission } = await showVerification(context, profile.user_id);
  return {
    Base: `${profile.base_address} (${profile.radius_miles} mi radius)`,
    Services: profile.service_types.join(", "),
    Available: profile.available ? "yes" : "no",
    Ratings: `${profile.rating_avg.toFixed(1)} from ${profile.rating_count}`,
    "Track record": describeTrackRecord(await selectProviderSummary(context.db, profile.user_id)),
    Verification: status,
    "Verified through": verified_until && getExpiryDate(verified_until),
    "Legal name": submission?.legal_name,
    "Street address": submission?.street_address,
    "USDOT or license": submission?.license_number,
    "Insurance expires": submission?.insurance_expires_on,
    "Rejected because": submission?.rejection_reason,
  };
}

/** An account as lines of text for a terminal. */
export async function describeAccount(context, userId) {
  const { identity, suspension, provider, ...account } = await findAccount(context.db, userId);
  const fields = {
    Account: account.id,
    Name: account.display_name,
    Role: account.role ?? "not chosen",
    "Signs in with": identity?.address,
    "Contact number": account.phone,
    Truck: account.truck_unit,
    Joined: account.created_at.toISOString(),
    Suspended: suspension && `since ${suspension.since}: ${suspension.reason}`,
    ...(provider && (await getProviderFields(context, provider))),
  };
  // A control character in a user's text would be a command to the terminal.
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value.replace(/\p{Cc}/gu, " ")}`)
    .join("\n");
}
