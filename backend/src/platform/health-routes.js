import { sql, withResponseTimeout } from "./database.js";
import { ApiError } from "./errors.js";

export const healthRoutes = [
  {
    method: "get",
    path: "/health",
    summary: "Answers while the process lives",
    isPublic: true,
    isUnlimited: true,
    status: 204,
    handle: () => {},
  },
  {
    method: "get",
    path: "/ready",
    summary: "Answers when the database does too",
    isPublic: true,
    isUnlimited: true,
    status: 204,
    async handle({ db }) {
      await withResponseTimeout(db.run(sql`select 1`)).catch(() => {
        throw new ApiError(503, "not_ready", "The database is not answering.");
      });
    },
  },
];
