/** Video and image players cannot send a bearer token, so a file's link carries its own short-lived pass. */
import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '../platform/clock.ts';
import type { Services } from '../platform/services.ts';

export const MEDIA_KINDS = ['video', 'thumbnail'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Links stay the same for this long, so that a refetch does not restart a playing video, and last one step more. */
const LINK_STEP = 30 * MINUTE;

function signature({ signingSecret }: Services, id: string, kind: MediaKind, claims: string): string {
  return createHmac('sha256', signingSecret).update(`media:${id}:${kind}:${claims}`).digest('base64url');
}

/** The pass names the session that asked for it, and ends with that session. */
export function mediaLink(services: Services, sessionId: string, id: string, kind: MediaKind): string {
  const expiresAt = (Math.floor(services.clock.now().getTime() / LINK_STEP) + 2) * LINK_STEP;
  const claims = `${sessionId}.${expiresAt}`;
  return `/analyses/${id}/${kind}?pass=${claims}.${signature(services, id, kind, claims)}`;
}

/** Undefined for a pass that is forged, expired or made for another file. */
export function sessionIdInPass(services: Services, id: string, kind: MediaKind, pass: string): string | undefined {
  const [sessionId, expiresAt, givenSignature = ''] = pass.split('.');
  const given = Buffer.from(givenSignature);
  const expected = Buffer.from(signature(services, id, kind, `${sessionId}.${expiresAt}`));
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine && Number(expiresAt) > services.clock.now().getTime() ? sessionId : undefined;
}
