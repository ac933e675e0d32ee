import { idParamsSchema, uploadProgressSchema } from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { receivePart } from './receive-part.ts';
import { findOwnAnalysis } from './records.ts';
import { dropRestOfBody } from './request-body.ts';

export const uploadPath = (id: string) => `/analyses/${id}/upload`;

export const uploadRoutes: Routes = (api, services) => {
  const schema = { params: idParamsSchema, response: { 200: uploadProgressSchema } };

  // The body is the clip's bytes, whatever type the client gives it, and is streamed rather than parsed.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
  api.addHook('onSend', async ({ raw }) => dropRestOfBody(raw));

  api.put(
    uploadPath(':id'),
    { schema: { ...schema, summary: 'Send the whole clip, or the part that Content-Range names' } },
    async ({ user, params, raw }) => ({ offset: await receivePart(services, user.id, params.id, raw) }),
  );

  api.get(
    uploadPath(':id'),
    { schema: { ...schema, summary: 'Where an interrupted upload goes on' } },
    async ({ user, params }) => ({ offset: (await findOwnAnalysis(services.db, user.id, params.id)).uploadedBytes }),
  );
};
