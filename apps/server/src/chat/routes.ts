import {
  chatMessageSchema,
  messageParamsSchema,
  pageQuerySchema,
  pageSchema,
  teamParamsSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { callerOf } from '../teams/access.ts';
import { deleteMessage, readHistory } from './messages.ts';
import { attachSocketServer } from './socket-server.ts';

export const chatRoutes: Routes = (api, services) => {
  attachSocketServer(api, services);

  api.get(
    '/teams/:id/messages',
    {
      schema: {
        summary: 'Chat history since joining, newest first',
        params: teamParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(chatMessageSchema) },
      },
    },
    (request) => readHistory(services, callerOf(request), request.query),
  );

  api.delete(
    '/teams/:id/messages/:messageId',
    { schema: { summary: 'Delete a message (coach)', params: messageParamsSchema } },
    async (request, reply) => {
      await deleteMessage(services, callerOf(request), request.params.messageId);
      return reply.status(204).send();
    },
  );
};
