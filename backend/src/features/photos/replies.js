import * as z from "zod";

export const photoReply = z.looseObject({ id: z.guid(), storage_key: z.string() });
