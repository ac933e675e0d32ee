import {
  analysisSchema,
  analysisSummarySchema,
  confirmAnalysisSchema,
  historyQuerySchema,
  idParamsSchema as params,
  newAnalysisSchema,
  pageSchema,
  progressQuerySchema,
  progressSchema,
  uploadTargetSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { beginUpload } from './begin-upload.ts';
import { confirmAnalysis } from './confirm.ts';
import { deleteAnalysis } from './delete-analyses.ts';
import { listAnalyses, readProgress } from './history.ts';
import { readAnalysis } from './read-analysis.ts';
import { uploadPath } from './upload-routes.ts';

export const analysisRoutes: Routes = (api, services) => {
  api.post(
    '/analyses',
    { schema: { summary: 'Start an upload', body: newAnalysisSchema, response: { 200: uploadTargetSchema } } },
    async ({ user, body }) => {
      const id = await beginUpload(services, user.id, body);
      return { id, uploadUrl: uploadPath(id) };
    },
  );

  api.post(
    '/analyses/:id/confirm',
    {
      schema: {
        summary: 'Spend a credit and queue the analysis',
        params,
        body: confirmAnalysisSchema.nullish(),
        response: { 200: analysisSchema },
      },
    },
    async (request) => {
      await confirmAnalysis(services, request.user.id, request.params.id, request.body ?? {});
      return readAnalysis(services, request, request.params.id);
    },
  );

  api.get(
    '/analyses',
    {
      schema: {
        summary: 'History, newest first',
        querystring: historyQuerySchema,
        response: { 200: pageSchema(analysisSummarySchema) },
      },
    },
    (request) => listAnalyses(services, request, request.query),
  );

  api.get(
    '/analyses/progress',
    { schema: { summary: 'Scores over time', querystring: progressQuerySchema, response: { 200: progressSchema } } },
    ({ user, query }) => readProgress(services, user, query),
  );

  api.get(
    '/analyses/:id',
    { schema: { summary: 'One analysis with its result', params, response: { 200: analysisSchema } } },
    (request) => readAnalysis(services, request, request.params.id),
  );

  api.delete(
    '/analyses/:id',
    { schema: { summary: 'Delete an analysis and its video, or cancel an upload', params } },
    async (request, reply) => {
      await deleteAnalysis(services, request.user.id, request.params.id);
      return reply.status(204).send();
    },
  );
};
