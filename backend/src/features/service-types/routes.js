import { urgency } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { selectServiceTypes } from "./service-type-sql.js";

const typeResponse = z.strictObject({ code: z.string(), label: z.string(), active: z.boolean() });

const formResponse = typeResponse.extend({
  short_label: z.string(),
  icon: z.string(),
  hint: z.string(),
  shortcut: z.int().nullable().describe("Its place among the shortcuts on Home"),
  default_urgency: urgency,
  questions: z.array(z.looseObject({ key: z.string(), kind: z.string(), label: z.string() })),
  presets: z.array(z.looseObject({ key: z.string(), label: z.string() })),
  grades: z
    .looseObject({
      label: z.string(),
      options: z.array(z.strictObject({ value: z.string(), label: z.string() })),
    })
    .nullable()
    .describe("What a quote can state about the part that it supplies"),
});

export const routes = [
  {
    method: "get",
    path: "/service-types",
    summary: "Every service type, retired ones too; include=form adds questions and quote presets",
    isPublic: true,
    query: z.object({
      include: z.literal("form", "Use include=form, or leave it out.").optional(),
    }),
    response: z.array(
      z.union([
        typeResponse.meta({ id: "ServiceType" }),
        formResponse.meta({ id: "ServiceTypeForm" }),
      ]),
    ),
    async handle({ db }, { query }) {
      const types = await selectServiceTypes(db);
      return query.include
        ? types
        : types.map(({ code, label, active }) => ({ code, label, active }));
    },
  },
];
