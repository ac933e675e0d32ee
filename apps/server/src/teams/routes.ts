import {
  assignmentSchema,
  joinTeamSchema,
  memberParamsSchema,
  newTeamSchema,
  pageSchema,
  teamMemberSchema,
  teamParamsSchema as params,
  teamSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { callerOf } from './access.ts';
import { assignAnalyses } from './assign.ts';
import { createTeam, joinTeam, renewJoinCode } from './joining.ts';
import { deleteTeam, leaveTeam, removeMember } from './leaving.ts';
import { listTeams, readTeam } from './read-teams.ts';
import { promoteMember, readRoster } from './roster.ts';

/** A user's teams and a team's members are few, so these lists come whole. */
const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null });

export const teamRoutes: Routes = (api, services) => {
  const response = { 200: teamSchema };

  api.get('/teams', { schema: { summary: 'My teams', response: { 200: pageSchema(teamSchema) } } }, async ({ user }) =>
    onePage(await listTeams(services.db, user.id)),
  );

  api.post(
    '/teams',
    { schema: { summary: 'Create a team and coach it', body: newTeamSchema, response } },
    ({ user, body }) => createTeam(services, user.id, body),
  );

  api.post(
    '/teams/join',
    { schema: { summary: 'Join a team by its code', body: joinTeamSchema, response } },
    ({ user, body, ip }) => joinTeam(services, user.id, body.code, ip),
  );

  api.get('/teams/:id', { schema: { summary: 'One team', params, response } }, (request) =>
    readTeam(services.db, callerOf(request)),
  );

  api.delete(
    '/teams/:id',
    { schema: { summary: 'Delete a team with its balance and grants (coach)', params } },
    async (request, reply) => {
      await deleteTeam(services, callerOf(request));
      return reply.status(204).send();
    },
  );

  api.post('/teams/:id/leave', { schema: { summary: 'Leave a team', params } }, async (request, reply) => {
    await leaveTeam(services, callerOf(request));
    return reply.status(204).send();
  });

  api.post(
    '/teams/:id/join-code',
    { schema: { summary: 'Replace the join code (coach)', params, response } },
    (request) => renewJoinCode(services, callerOf(request)),
  );

  api.post(
    '/teams/:id/assign',
    {
      schema: {
        summary: "Move analyses from the balance to members' grants (coach)",
        params,
        body: assignmentSchema,
        response,
      },
    },
    (request) => assignAnalyses(services, callerOf(request), request.body),
  );

  api.get(
    '/teams/:id/members',
    {
      schema: {
        summary: "The roster, with each member's scores over 30 days",
        params,
        response: { 200: pageSchema(teamMemberSchema) },
      },
    },
    async (request) => onePage(await readRoster(services, callerOf(request))),
  );

  api.post(
    '/teams/:id/members/:userId/promote',
    { schema: { summary: 'Make a member a coach (coach)', params: memberParamsSchema } },
    async (request, reply) => {
      await promoteMember(services, callerOf(request), request.params.userId);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/teams/:id/members/:userId',
    { schema: { summary: 'Remove a member and replace the join code (coach)', params: memberParamsSchema } },
    async (request, reply) => {
      await removeMember(services, callerOf(request), request.params.userId);
      return reply.status(204).send();
    },
  );
};
