import { routes, socketEvents } from "@fourways/backend/features/index";

import { openSocket } from "#test/support/socket";

/** All that a client can call, by names such as "GET /requests/:id" and "SOCKET join". */
export const ENDPOINTS = new Map([
  ...routes.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
  ...socketEvents.filter(({ handle }) => handle).map((event) => [`SOCKET ${event.type}`, event]),
]);

/** A call is named after its endpoint, with a note in brackets where there are several. */
export const endpointOf = (call) => call.replace(/ \(.*\)$/, "");

/** Makes a call from `{ params, query, body, multipart }`, and resolves to `{ status, body }`. */
export function perform(world, person, call, { params, query = {}, body, multipart }) {
  const [method, target] = call.split(" ");
  if (method === "SOCKET") return sendFrame(world, person, { type: target, ...body });

  const path = target.replace(/:(\w+)/g, (_, name) => escaped(params[name]));
  const search = pairsOf(query).map((pair) => pair.map(escaped).join("="));
  return person.send(method, `${path}?${search.join("&")}`, multipart ? formOf(multipart) : body);
}

const asText = (value) => (typeof value === "object" ? JSON.stringify(value) : String(value));

// Half of a surrogate pair has no UTF-8, so it goes as the bytes that a careless client would send.
const escaped = (value) =>
  asText(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join("%ED%A0%80");

/** A list becomes a repeated field. */
const pairsOf = (fields) =>
  Object.entries(fields ?? {}).flatMap(([name, values = []]) =>
    [values].flat().map((value) => [name, value]),
  );

function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of pairsOf(fields)) {
    form.append(name, value instanceof Blob ? value : asText(value));
  }
  return form;
}

const STATUS_OF_ERROR = { wrong_role: 403, not_found: 404, invalid: 422, internal: 500 };

/** Answers as HTTP would: with the status of a refused upgrade, or that of the frame's error. */
async function sendFrame(world, person, frame) {
  const socket = await openSocket(world, person).catch((refusal) => refusal);
  if (socket instanceof Error) return { status: Number(socket.message.match(/: (\d{3})$/)[1]) };

  socket.send(frame);
  await socket.settled();
  socket.raw.terminate();
  const [refusal] = socket.all("error");
  if (!refusal) return { status: 200, body: socket.all("message") };
  return { status: STATUS_OF_ERROR[refusal.error.code] ?? 409, body: refusal };
}
