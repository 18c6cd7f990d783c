import { sql } from "#src/platform/database";
import { invalid } from "#src/platform/errors";

/** Checks a new request's type and answers, and returns the copy of them that the request keeps. */
export async function resolveService({ db }, { service_type }) {
  const type = await db.first(
    sql`select label, icon from service_types where code = ${service_type} and active`,
  );
  if (!type) throw invalid({ service_type: "Pick one of the listed services." });
  return {
    service_label: type.label,
    service_icon: type.icon,
    answers: {},
    facts: [],
    summary: "",
  };
}
