import {
  eventChangeSchema,
  eventParamsSchema,
  newEventSchema,
  rsvpSchema,
  schedulePageSchema,
  scheduleQuerySchema,
  teamEventSchema,
  teamParamsSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { callerOf } from './access.ts';
import { readSchedule } from './read-schedule.ts';
import { answerEvent, changeEvent, createEvent } from './schedule.ts';

export const scheduleRoutes: Routes = (api, services) => {
  const response = { 200: teamEventSchema };

  api.get(
    '/teams/:id/events',
    {
      schema: {
        summary: 'Upcoming or past events',
        params: teamParamsSchema,
        querystring: scheduleQuerySchema,
        response: { 200: schedulePageSchema },
      },
    },
    (request) => readSchedule(services, callerOf(request), request.query),
  );

  api.post(
    '/teams/:id/events',
    { schema: { summary: 'Schedule an event (coach)', params: teamParamsSchema, body: newEventSchema, response } },
    (request) => createEvent(services, callerOf(request), request.body),
  );

  api.patch(
    '/teams/:id/events/:eventId',
    {
      schema: {
        summary: 'Edit or cancel an event (coach)',
        params: eventParamsSchema,
        body: eventChangeSchema,
        response,
      },
    },
    (request) => changeEvent(services, callerOf(request), request.params.eventId, request.body),
  );

  api.put(
    '/teams/:id/events/:eventId/rsvp',
    { schema: { summary: 'Answer an event before it starts', params: eventParamsSchema, body: rsvpSchema, response } },
    (request) => answerEvent(services, callerOf(request), request.params.eventId, request.body.answer),
  );
};
