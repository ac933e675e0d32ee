import { idParamsSchema } from '@shot-analysis/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { findSessionUser, findSignedIn } from '../accounts/sessions.ts';
import { ApiError, notFound } from '../http/api-error.ts';
import { bearerTokenOf, PUBLIC } from '../http/require-sign-in.ts';
import type { Routes } from '../http/route-types.ts';
import type { Services } from '../platform/services.ts';
import type { Storage } from '../platform/storage.ts';
import { MEDIA_KINDS, sessionIdInPass, type MediaKind } from './media-links.ts';
import { findOwnAnalysis } from './records.ts';
import { findOnceTurned } from './turn-video.ts';

export const mediaRoutes: Routes = (api, services) => {
  for (const kind of MEDIA_KINDS) {
    const schema = {
      summary: `An analysis's ${kind}, by its expiring link`,
      params: idParamsSchema,
      querystring: z.object({ pass: z.string().default('') }),
    };
    api.get(`/analyses/:id/${kind}`, { ...PUBLIC, schema }, async (request, reply) => {
      const { id } = request.params;
      const viewerId = await findViewerId(services, request, { id, kind, pass: request.query.pass });
      const { videoKey, videoBytes, thumbKey } =
        kind === 'video'
          ? await findOnceTurned(services, viewerId, id)
          : await findOwnAnalysis(services.db, viewerId, id);
      if (!videoKey || !videoBytes || !thumbKey) throw notFound('analysis');
      if (kind === 'thumbnail') return reply.type('image/jpeg').send(await services.storage.read(thumbKey));
      return sendVideo(services.storage, { key: videoKey, size: videoBytes }, request.headers.range, reply);
    });
  }
};

/** Someone signed in as another user is refused even with the owner's link in hand. */
async function findViewerId(
  services: Services,
  request: FastifyRequest,
  { id, kind, pass }: { id: string; kind: MediaKind; pass: string },
): Promise<string> {
  const sessionId = sessionIdInPass(services, id, kind, pass);
  const linkUser = sessionId && (await findSessionUser(services.db, sessionId));
  if (!linkUser) throw notFound('analysis');
  const signedIn = await findSignedIn(services, bearerTokenOf(request) ?? '');
  return (signedIn?.user ?? linkUser).id;
}

async function sendVideo(
  storage: Storage,
  { key, size }: { key: string; size: number },
  rangeHeader: string | undefined,
  reply: FastifyReply,
) {
  const ranges = parseRange(size, rangeHeader ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('Content-Range', `bytes */${size}`);
    throw new ApiError(416, 'invalid_range', 'That range lies outside the video.');
  }
  // HTTP lets a server answer a malformed or split range with the whole file.
  const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const body = await storage.read(key, range);
  if (range) reply.status(206).header('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type('video/mp4')
    .header('Accept-Ranges', 'bytes')
    .header('Content-Length', range ? range.end - range.start + 1 : size)
    .send(body);
}
