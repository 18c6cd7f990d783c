import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { routes } from "@fourways/backend/features/index";
import * as z from "zod";

const JSON_TYPE = "application/json";

const describeActors = ({ isPublic, actors }) =>
  isPublic ? "Needs no token." : `Admits: ${actors.join(", ")}.`;

const errorResponse = z
  .object({
    error: z.looseObject({
      code: z.string(),
      message: z.string().describe("Fit to show to a person"),
      fields: z.record(z.string(), z.string()).optional().describe("With 422: what to correct"),
    }),
  })
  .meta({ id: "Error" });

const contentOf = (type, schema) => ({ content: { [type]: { schema } } });

function bodyOf({ body, multipart }) {
  if (multipart) return { required: true, ...contentOf("multipart/form-data", multipart) };
  return body && { required: !body.safeParse({}).success, ...contentOf(JSON_TYPE, body) };
}

function paramsOf({ path }) {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  return z.object(
    Object.fromEntries(names.map((name) => [name, name === "id" ? z.guid() : z.string()])),
  );
}

function successOf({ response, responseType }) {
  if (response) return { description: "Done", ...contentOf(JSON_TYPE, response) };
  return { description: "Done", ...(responseType && contentOf(responseType)) };
}

const operationOf = (route) => ({
  method: route.method,
  path: route.path.replace(/:(\w+)/g, "{$1}"),
  summary: route.summary,
  description: describeActors(route),
  security: route.isPublic ? [] : undefined,
  request: { params: paramsOf(route), query: route.query, body: bodyOf(route) },
  responses: {
    [route.status ?? 200]: successOf(route),
    ...(route.otherStatus && { [route.otherStatus]: successOf(route) }),
    default: { description: "Refused, or failed", ...contentOf(JSON_TYPE, errorResponse) },
  },
});

// The tests hold responses to exact fields, but a client must be ready for new ones.
const leftOpen = (key, value) => (key === "additionalProperties" && !value ? undefined : value);

/** The text of the OpenAPI document, from the schemas that the routes themselves use. */
export function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "token", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(operationOf(route));

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Fourways",
      version: "1.1.0",
      description: "api.md, beside this file, covers errors, retries and limits.",
    },
    security: [{ token: [] }],
  });
  return `${JSON.stringify(document, leftOpen, 2)}\n`;
}
