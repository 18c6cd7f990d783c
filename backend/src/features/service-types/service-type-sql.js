import { sql } from "#src/platform/database";

const definitionColumns = sql`
  code, label, short_label, icon, hint, shortcut, default_urgency, questions, presets, grades`;

export const selectServiceTypes = (db) =>
  db.all(sql`select ${definitionColumns}, active from service_types order by position`);

export const buildServiceTypeQuery = (code) =>
  sql`select ${definitionColumns}, active from service_types where code = ${code}`;

export const findServiceType = (db, code) => db.first(buildServiceTypeQuery(code));

export const selectActiveCodes = async (db) =>
  (await db.all(sql`select code from service_types where active`)).map(({ code }) => code);

const upsert = (type, edited) => sql`
  insert into service_types (${definitionColumns}, edited)
  values (${type.code}, ${type.label}, ${type.short_label}, ${type.icon}, ${type.hint},
    ${type.shortcut}, ${type.default_urgency}, ${JSON.stringify(type.questions)},
    ${JSON.stringify(type.presets)}, ${type.grades && JSON.stringify(type.grades)}, ${edited})
  on conflict (code) do update
  set label = excluded.label, short_label = excluded.short_label, icon = excluded.icon,
    hint = excluded.hint, shortcut = excluded.shortcut, questions = excluded.questions,
    presets = excluded.presets, default_urgency = excluded.default_urgency,
    grades = excluded.grades, edited = excluded.edited`;

/** Leaves an operator's version alone, and a retired type retired. */
export const upsertStartingType = (db, type) =>
  db.run(sql`${upsert(type, false)} where not service_types.edited`);

export const upsertOperatorType = (db, type) => db.run(sql`${upsert(type, true)}, active = true`);

export const deactivateServiceType = (db, code) =>
  db.run(sql`update service_types set active = false where code = ${code}`);
