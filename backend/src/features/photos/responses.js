import * as z from "zod";

export const photoKind = z.enum(
  ["request", "completion", "chat"],
  "Choose request, completion or chat.",
);

export const photoSizeQuery = z.object({
  size: z.enum(["full", "thumb"], "Choose full or thumb.").default("full"),
});

export const photoResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    storage_key: z.string(),
    uploaded_by: z.guid().optional().describe("Absent from a lead"),
    kind: photoKind,
    width: z.int(),
    height: z.int(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Photo" });
