import { sql } from "#src/platform/database";

/** A provider's own invoice details, or else those of its approved verification. At most one row. */
export const buildInvoiceDetailsQuery = (providerId) => sql`
  select legal_name, street_address, tax_number from (
    select legal_name, street_address, tax_number, 1 as priority
    from invoice_details where provider_id = ${providerId}
    union all
    select legal_name, street_address, license_number, 2
    from verifications where provider_id = ${providerId} and status = 'approved'
  ) source
  order by priority limit 1`;

export const selectInvoiceDetails = (db, providerId) =>
  db.first(sql`
    select invoice.* from provider_profiles p
      left join lateral (${buildInvoiceDetailsQuery(sql`p.user_id`)}) invoice on true
    where p.user_id = ${providerId}`);

export const upsertInvoiceDetails = (db, providerId, details) =>
  db.first(sql`
    insert into invoice_details (provider_id, legal_name, street_address, tax_number)
    values (${providerId}, ${details.legal_name}, ${details.street_address}, ${details.tax_number})
    on conflict (provider_id) do update
    set legal_name = excluded.legal_name, street_address = excluded.street_address,
      tax_number = excluded.tax_number
    returning legal_name, street_address, tax_number`);

export const deleteInvoiceDetails = (db, providerId) =>
  db.run(sql`delete from invoice_details where provider_id = ${providerId}`);

export const updateBilling = (db, requestId, billing) =>
  db.run(sql`update receipts set billing = ${billing} where request_id = ${requestId}`);
