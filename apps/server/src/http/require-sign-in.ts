import type { IncomingHttpHeaders } from 'node:http';
import { findSignedIn } from '../accounts/sessions.ts';
import type { UserRow } from '../accounts/tables.ts';
import type { Services } from '../platform/services.ts';
import { signedOut } from './api-error.ts';
import type { Api } from './route-types.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: UserRow;
    sessionId: string;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

export const PUBLIC = { config: { isPublic: true } };

export function bearerTokenOf(request: { headers: IncomingHttpHeaders }): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Closed by default, so that a new route cannot be left open by oversight. */
export function requireSignIn(api: Api, services: Services): void {
  api.decorateRequest('user');
  api.decorateRequest('sessionId');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.isPublic) return;
    const signedIn = await findSignedIn(services, bearerTokenOf(request) ?? '');
    if (!signedIn) throw signedOut();
    request.user = signedIn.user;
    request.sessionId = signedIn.sessionId;
  });
}
