import type { z } from 'zod';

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

/** Refuses the first field that breaks `schema`, for input that no route has checked. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const { path = [], message = 'Check the request.' } = parsed.error.issues[0] ?? {};
  throw invalidField(path.join('.'), message);
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in to continue.');
}
