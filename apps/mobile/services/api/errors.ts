import { errorReplySchema, type ErrorReply } from '@shot-analysis/core';

export class ApiError extends Error {
  readonly code: string;
  /** The request field at fault, when the server names one. */
  readonly field?: string;
  /** 0 when no reply came from the server. */
  readonly status: number;
  /** The whole reply, for refusals that carry more than a message. */
  readonly body: unknown;

  constructor({ code, message, field }: ErrorReply, status = 0, body?: unknown) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
    this.body = body;
  }

  /** The same request may well pass later, so a queue keeps it instead of marking it refused. */
  get temporary(): boolean {
    return this.status === 0 || this.status === 401 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const unreachableError = () =>
  new ApiError({ code: 'unreachable', message: "You're offline. Check your connection and try again." });

export const signedOutError = () => new ApiError({ code: 'signed_out', message: 'Sign in again to go on.' }, 401);

/** A failure without our envelope came from a proxy or a Wi-Fi portal, so the server itself was not reached. */
export function errorFromReply(status: number, body: unknown): ApiError {
  const reply = errorReplySchema.safeParse(body);
  if (reply.success) return new ApiError(reply.data, status, body);
  if (status === 413) return new ApiError({ code: 'too_large', message: 'This is too large to send.' }, status);
  return unreachableError();
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unreachable';
}

/** Words fit to show for anything thrown. */
export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
