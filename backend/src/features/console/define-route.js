/** A route under /console/api, which only an operator can call. */
export const defineRoute = (method, path, route) => ({
  method,
  path: `/console/api${path}`,
  actors: ["operator"],
  ...route,
});

/** A POST that calls `operation(context, actor, id, body)`, as the command line does. */
export const defineAction = (path, { summary, body, operation }) =>
  defineRoute("post", path, {
    summary,
    body,
    status: 204,
    async handle(context, { actor, params, body: input }) {
      await operation(context, actor, params.id, input);
    },
  });
