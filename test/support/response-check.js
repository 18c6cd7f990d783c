import assert from "node:assert/strict";

import { routes } from "@fourways/backend/features/index";
import * as z from "zod";

const patterns = routes.map((route) => ({
  ...route,
  pattern: new RegExp(`^${route.method} ${route.path.replace(/:\w+/g, "[^/?]+")}(\\?|$)`, "i"),
}));

/** Holds every successful response in every test to the schema that its route publishes. */
export function checkResponse(method, path, { status, body }) {
  const route = patterns.find(({ pattern }) => pattern.test(`${method} ${path}`));
  if (status >= 300 || !route?.response) return;
  const { error } = route.response.safeParse(body);
  if (error) assert.fail(`${method} ${route.path} broke its schema:\n${z.prettifyError(error)}`);
}
