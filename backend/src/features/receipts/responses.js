import { billingSchema, invoiceDetailsSchema } from "@fourways/domain/schemas/invoices";
import * as z from "zod";

const row = z.strictObject({
  label: z.string(),
  value: z.string(),
  caption: z.string().nullable(),
});

export const receiptResponse = z
  .strictObject({
    number: z.string(),
    date: z.string(),
    service: z.string(),
    business_name: z.string(),
    mark: z.strictObject({ label: z.string(), tone: z.enum(["success", "amber", "violet"]) }),
    lines: z.array(row),
    total: row,
    sections: z.array(z.strictObject({ title: z.string(), rows: z.array(row) })),
    report: row,
    billing: z.record(billingSchema.keyof(), z.string().nullable()),
  })
  .meta({ id: "Receipt" });

export const invoiceDetailsResponse = z.record(invoiceDetailsSchema.keyof(), z.string().nullable());
