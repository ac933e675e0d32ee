import { createHash } from 'node:crypto';
import { ApiError } from '../http/api-error.ts';

export const digestOf = (text: string) => createHash('sha256').update(text).digest('base64url');

/** What a new team or event is stored under, so that its creator's retry finds it. It does not name the creator. */
export function creationKeyOf(userId: string, clientId: string | null | undefined): string | null {
  return clientId ? digestOf(`${userId}:${clientId}`) : null;
}

/** For a request that differs from the one that was carried out under its client id. */
export function clientIdReused(consequence: string): ApiError {
  return new ApiError(409, 'client_id_reused', `Your earlier try went through, so ${consequence}.`);
}
