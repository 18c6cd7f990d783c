import { sql } from "#src/platform/database";

export const upsertQuoteDefaults = (db, serviceType, quote, rates) =>
  db.run(sql`
    insert into quote_defaults as d
      (provider_id, service_type, price_cents, eta_minutes, line_items, rates)
    values (${quote.provider_id}, ${serviceType}, ${quote.price_cents}, ${quote.eta_minutes},
      ${JSON.stringify(quote.line_items)}, ${JSON.stringify(rates)})
    on conflict (provider_id, service_type) do update
    set price_cents = excluded.price_cents, eta_minutes = excluded.eta_minutes,
      line_items = excluded.line_items, rates = d.rates || excluded.rates`);

export const selectQuoteDefaults = (db, providerId) =>
  db.all(sql`
    select service_type, price_cents, eta_minutes, line_items, rates
    from quote_defaults where provider_id = ${providerId} order by service_type`);
