import { PERCENT_UNIT } from "@fourways/domain/money";

import { sql } from "#src/platform/database";

/** Makes the row of the relation `quote`, if it has one, its provider's last of `serviceType`. */
export const buildDefaultsUpsert = (quote, serviceType) => sql`
    insert into quote_defaults as d
      (provider_id, service_type, price_cents, eta_minutes, grade, line_items, rates)
    select provider_id, ${serviceType}, price_cents, eta_minutes, grade, line_items, (
      select coalesce(jsonb_object_agg(line ->> 'preset',
        line -> case line ->> 'unit' when ${PERCENT_UNIT} then 'quantity' else 'rate_cents' end), '{}')
      from jsonb_array_elements(line_items) line where line ->> 'preset' is not null)
    from ${quote}
    on conflict (provider_id, service_type) do update
    set price_cents = excluded.price_cents, eta_minutes = excluded.eta_minutes,
      grade = excluded.grade, line_items = excluded.line_items, rates = d.rates || excluded.rates`;

export const selectQuoteDefaults = (db, providerId) =>
  db.all(sql`
    select service_type, price_cents, eta_minutes, grade, line_items, rates
    from quote_defaults where provider_id = ${providerId} order by service_type`);
