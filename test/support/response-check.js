import assert from "node:assert/strict";

import { routes } from "@fourways/backend/features/index";
import { requestResponse } from "@fourways/backend/features/request-views/responses";
import * as z from "zod";

const patterns = routes.map((route) => ({
  ...route,
  pattern: new RegExp(`^${route.method} ${route.path.replace(/:\w+/g, "[^/?]+")}(\\?|$)`, "i"),
}));

// These belong to a provider's profile or phone, and change without the request's version.
const UNVERSIONED_FIELDS = [
  "rating_avg",
  "rating_count",
  "verified",
  "base_town",
  "track_record",
  "distance_miles",
  "provider_position",
];

const omitUnversionedFields = (request) =>
  JSON.parse(JSON.stringify(request), (key, value) =>
    UNVERSIONED_FIELDS.includes(key) ? undefined : value,
  );

/**
 * Returns a check for each of one client's responses, in every test: it must fit its route's
 * schema, and two views of a request that have the same version must be equal.
 */
export function createResponseChecker() {
  const viewsById = new Map();

  function checkVersion(request) {
    const [previous, view] = [viewsById.get(request.id), omitUnversionedFields(request)];
    viewsById.set(request.id, view);
    // Verification changes what a provider sees of a lead, and not the request.
    if (previous?.location_rough !== view.location_rough) return;
    if (previous.version === view.version) assert.deepEqual(view, previous);
  }

  return (method, path, { status, body }) => {
    const route = patterns.find(({ pattern }) => pattern.test(`${method} ${path}`));
    if (status >= 300 || !route?.response) return;

    const { error } = route.response.safeParse(body);
    if (error) assert.fail(`${method} ${route.path} broke its schema:\n${z.prettifyError(error)}`);
    if (route.response === requestResponse) checkVersion(body);
  };
}
