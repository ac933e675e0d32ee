/** A refusal that the client is meant to see. `details` join `{code, message}` in the reply. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Also the answer for what exists but is someone else's. */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `That ${what} was not found.`);
}

export function invalidField(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_request', message, { field });
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in to continue.');
}
