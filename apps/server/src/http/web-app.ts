import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from './api-error.ts';
import type { Api } from './route-types.ts';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function addWebApp(api: Api, root: string): Promise<void> {
  for (const path of ['/', '/app']) api.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));

  await api.register(
    async (app) => {
      await app.register(fastifyStatic, {
        root,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
      });
      // A screen's address is not a file: the app's router reads it.
      app.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || extname(request.url.replace(/\?.*/, ''))) throw notFound('address');
        return reply.status(200).sendFile('index.html');
      });
    },
    { prefix: '/app', logLevel: 'warn' },
  );
}
