/** A refusal that the caller can act on. `details` joins `code` and `message` in the response. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const unauthenticated = () => new ApiError(401, "unauthenticated", "Sign in to continue.");

export const paymentRefused = (code, message, details) => new ApiError(402, code, message, details);

export const wrongRole = (message) => new ApiError(403, "wrong_role", message);

export const notFound = (thing) => new ApiError(404, "not_found", `That ${thing} was not found.`);

export const conflict = (code, message, details) => new ApiError(409, code, message, details);

export const tooLarge = (message) => new ApiError(413, "too_large", message);

/** `fields` maps each field's name to a sentence. */
export const invalid = (fields) =>
  new ApiError(422, "invalid", Object.values(fields)[0], { fields });

export const tooMany = (retryAfterSeconds, message = "Too many tries. Wait a moment.") =>
  new ApiError(429, "rate_limited", message, {
    retry_after: Math.max(1, Math.ceil(retryAfterSeconds)),
  });

export const processorTimeout = (message) => new ApiError(504, "processor_timeout", message);

export class DatabaseUnavailableError extends Error {
  name = "DatabaseUnavailableError";

  constructor(cause) {
    super(cause.message || cause.code, { cause });
    this.code = cause.code;
  }
}

/** The response to an `error` that is not the caller's doing. */
export const toServerError = (error) =>
  error instanceof DatabaseUnavailableError
    ? new ApiError(503, "unavailable", "We're having trouble on our end. Try again in a moment.")
    : new ApiError(500, "internal", "Something went wrong on our end. Try again.");
