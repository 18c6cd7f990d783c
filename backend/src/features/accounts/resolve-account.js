import { emailAddress, phoneNumber } from "@fourways/domain/schemas/accounts";
import { id } from "@fourways/domain/schemas/fields";

import { sql } from "#src/platform/database";
import { conflict, invalid, notFound } from "#src/platform/errors";

const selectById = (db, userId) => db.all(sql`select id from users where id = ${userId}`);

// A sign-in address is proven, so it wins over a contact number, which anyone can type.
const selectByAddress = (db, address) =>
  db.all(sql`
    with owner as (select user_id as id from identities where address = ${address})
    select id from owner
    union all select id from users where phone = ${address} and not exists (select from owner)`);

/** Resolves to the id of the account that `reference` names: an id, a phone or an email address. */
export async function resolveAccountId(db, reference) {
  const userId = id.safeParse(reference.trim()).data;
  const address = phoneNumber.or(emailAddress).safeParse(reference).data;
  if (!userId && !address) {
    throw invalid({ account: "Give an account's id, phone number or email address." });
  }

  const rows = await (userId ? selectById(db, userId) : selectByAddress(db, address));
  if (rows.length === 0) throw notFound("account");
  if (rows.length === 1) return rows[0].id;
  const ids = rows.map((row) => row.id).join(", ");
  throw conflict("ambiguous_account", `Several accounts list that number. Use an id: ${ids}.`);
}
