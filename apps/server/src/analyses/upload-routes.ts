import type { IncomingMessage } from 'node:http';
import { CLIP_LIMITS, idParamsSchema, uploadProgressSchema } from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { receivePart } from './receive-part.ts';
import { findOwnAnalysis } from './records.ts';

export const uploadPath = (id: string) => `/analyses/${id}/upload`;

export const uploadRoutes: Routes = (api, services) => {
  const schema = { params: idParamsSchema, response: { 200: uploadProgressSchema } };

  // The body is the clip's bytes, whatever type the client gives it, and is streamed rather than parsed.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.put(
    uploadPath(':id'),
    { schema: { ...schema, summary: 'Send the whole clip, or the part that Content-Range names' } },
    async ({ user, params, raw }) => {
      try {
        return { offset: await receivePart(services, user.id, params.id, raw) };
      } finally {
        dropRestOfBody(raw);
      }
    },
  );

  api.get(
    uploadPath(':id'),
    { schema: { ...schema, summary: 'Where an interrupted upload goes on' } },
    async ({ user, params }) => ({ offset: (await findOwnAnalysis(services.db, user.id, params.id)).uploadedBytes }),
  );
};

/** Most clients hear a refusal only once their body has gone out, so it is read and dropped, but not without end. */
function dropRestOfBody(request: IncomingMessage): void {
  let dropped = 0;
  request.on('data', (chunk: Buffer) => {
    dropped += chunk.length;
    if (dropped > CLIP_LIMITS.maxBytes) request.destroy();
  });
}
