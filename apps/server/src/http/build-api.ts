import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from '../accounts/routes.ts';
import { mediaRoutes } from '../analyses/media-routes.ts';
import { analysisRoutes } from '../analyses/routes.ts';
import { uploadRoutes } from '../analyses/upload-routes.ts';
import { chatRoutes } from '../chat/routes.ts';
import { creditRoutes } from '../credits/routes.ts';
import { MINUTE } from '../platform/clock.ts';
import type { Services } from '../platform/services.ts';
import { trainingRoutes } from '../training/routes.ts';
import { teamRoutes } from '../teams/routes.ts';
import { scheduleRoutes } from '../teams/schedule-routes.ts';
import { addApiDocs } from './api-docs.ts';
import { addErrorReplies, replyWithError } from './error-replies.ts';
import { readBodiesAsJson } from './json-bodies.ts';
import { requireSignIn } from './require-sign-in.ts';
import type { Api, Routes } from './route-types.ts';
import { statusRoutes } from './status-routes.ts';
import { addWebApp } from './web-app.ts';

const SUBJECTS: Routes[] = [
  statusRoutes,
  accountRoutes,
  analysisRoutes,
  uploadRoutes,
  mediaRoutes,
  trainingRoutes,
  teamRoutes,
  scheduleRoutes,
  chatRoutes,
  creditRoutes,
];

export async function buildApi(services: Services, webRoot: string): Promise<Api> {
  const api: Api = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    trustProxy: services.config.trustedProxies ?? false,
    bodyLimit: 64 * 1024,
    requestTimeout: 15 * MINUTE,
    // A stalled upload gives up its connection.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: replyWithError,
    // A request that arrives on an open connection during shutdown is served, and its connection then closed.
    return503OnClosing: false,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  addErrorReplies(api);
  readBodiesAsJson(api);

  await api.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // Local mode serves plain HTTP on the home network; TLS and its headers are the proxy's.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Any origin is safe because nothing rides on cookies.
  await api.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await addApiDocs(api);
  await addWebApp(api, webRoot);

  await api.register(async (subjects: Api) => {
    requireSignIn(subjects, services);
    subjects.addHook('onSend', async (_, reply) => void reply.header('Cache-Control', 'no-store'));
    for (const addRoutes of SUBJECTS) await subjects.register(async (scope: Api) => addRoutes(scope, services));
  });
  return api;
}
