/** Yields `{ name, isRequired }` for `schema` itself, and for each field and enum value below it. */
function* walkSchema(document, schema, name, isRequired = false) {
  yield { name, isRequired };
  if (!schema) return;

  const referenced = schema.$ref ? [document.components.schemas[schema.$ref.split("/").pop()]] : [];
  for (const variant of [referenced, schema.anyOf, schema.oneOf, schema.allOf].flat()) {
    if (variant) yield* walkSchema(document, variant, name);
  }
  for (const value of schema.enum ?? []) yield { name: `${name}=${value}`, isRequired: false };
  if (schema.items) yield* walkSchema(document, schema.items, `${name}[]`);
  for (const [key, field] of Object.entries(schema.properties ?? {})) {
    yield* walkSchema(document, field, `${name}.${key}`, schema.required?.includes(key));
  }
}

const getSchema = (message) => Object.values(message?.content ?? {})[0]?.schema;

/** Flattens an OpenAPI document to names such as "get /leads 200.items[].urgency=emergency". */
export function listApiNames(document) {
  const inputs = [];
  const outputs = [];
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const route = `${method} ${path}`;
      inputs.push({ name: `${route} query` });
      for (const { in: location, name, schema, required } of operation.parameters ?? []) {
        inputs.push(...walkSchema(document, schema, `${route} ${location}.${name}`, required));
      }
      inputs.push(...walkSchema(document, getSchema(operation.requestBody), `${route} body`));
      for (const [status, response] of Object.entries(operation.responses)) {
        outputs.push(...walkSchema(document, getSchema(response), `${route} ${status}`));
      }
    }
  }
  return {
    names: [...inputs, ...outputs].map(({ name }) => name),
    requiredInputs: inputs.filter(({ isRequired }) => isRequired).map(({ name }) => name),
  };
}
