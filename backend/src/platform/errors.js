/** A refusal that the caller can act on. `details` joins `code` and `message` in the reply. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const unauthenticated = () => new Refusal(401, "unauthenticated", "Sign in to continue.");

export const paymentRefused = (code, message, details) => new Refusal(402, code, message, details);

export const wrongRole = (message) => new Refusal(403, "wrong_role", message);

export const notFound = (thing) => new Refusal(404, "not_found", `That ${thing} was not found.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooLarge = (message) => new Refusal(413, "too_large", message);

/** `fields` maps each field's name to a sentence. */
export const invalid = (fields) =>
  new Refusal(422, "invalid", Object.values(fields)[0], { fields });

export const tooMany = (retryAfterSeconds, message = "Too many tries. Wait a moment.") =>
  new Refusal(429, "rate_limited", message, {
    retry_after: Math.max(1, Math.ceil(retryAfterSeconds)),
  });

export const processorTimeout = (message) => new Refusal(504, "processor_timeout", message);
