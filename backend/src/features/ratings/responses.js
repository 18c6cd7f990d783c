import * as z from "zod";

export const ratingResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    provider_id: z.guid(),
    stars: z.int(),
    comment: z.string().nullable(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Rating" });

export const commentResponse = ratingResponse.omit({ request_id: true, provider_id: true });
