import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../test/api-client.ts';
import { createTeam, practice } from '../../test/teams.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { MINUTE } from '../platform/clock.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function teamWithEvent(playerCount = 1) {
  const made = await createTeam(server, playerCount);
  const event = await succeeded(made.coach.post(`${made.path}/events`, { ...practice(server), location: ' Gym ' }));
  return { ...made, event, eventPath: `${made.path}/events/${event.id}` };
}

test('everyone sees counts, only coaches see names, and a leaver’s answer leaves too', async () => {
  const { path, eventPath, coach, players, player } = await teamWithEvent(2);
  await player.put(`${eventPath}/rsvp`, { answer: 'maybe' });
  await players[1]!.put(`${eventPath}/rsvp`, { answer: 'no' });
  const answered = await player.put(`${eventPath}/rsvp`, { answer: 'going' });
  expect(answered.body).toMatchObject({ myAnswer: 'going', counts: { going: 1, maybe: 0, no: 1 }, rsvps: null });

  await players[1]!.post(`${path}/leave`);
  expect((await coach.get(`${path}/events`)).body.items).toMatchObject([
    { myAnswer: null, counts: { going: 1, no: 0 }, rsvps: [{ displayName: 'Player One', answer: 'going' }] },
  ]);
});

test('RSVP closes on cancelling, and at the start by the server’s clock', async () => {
  const { eventPath, coach, player } = await teamWithEvent();
  const answer = async () => (await player.put(`${eventPath}/rsvp`, { answer: 'going' })).status;
  await coach.patch(eventPath, { canceled: true });
  expect((await coach.patch(eventPath, { title: 'Renamed' })).body.canceled).toBe(true);
  expect(await answer()).toBe(409);
  await coach.patch(eventPath, { canceled: false });
  expect(await answer()).toBe(200);
  server.clock.advance(60 * MINUTE);
  expect(await answer()).toBe(409);
});

test('an edit keeps what it does not name, and cannot put the end before the start', async () => {
  const { event, eventPath, coach } = await teamWithEvent();
  expect((await coach.patch(eventPath, { kind: 'game' })).body).toEqual({ ...event, kind: 'game', location: 'Gym' });
  expect((await coach.patch(eventPath, { location: '' })).body.location).toBeNull();
  expect((await coach.patch(eventPath, { startsAt: event.endsAt })).body).toMatchObject({
    field: 'endsAt',
    message: 'The end must be after the start.',
  });
});

test('an event cannot be reached through another team', async () => {
  const { event } = await teamWithEvent(0);
  const { path, coach } = await createTeam(server, 0);
  expect((await coach.patch(`${path}/events/${event.id}`, { canceled: true })).status).toBe(404);
  expect((await coach.put(`${path}/events/${event.id}/rsvp`, { answer: 'no' })).status).toBe(404);
});

test('upcoming events come soonest first and past ones latest first, page by page', async () => {
  const { path, coach } = await createTeam(server, 0);
  for (const minutes of [300, -500, -30, 200, -100, -300, 100]) {
    await coach.post(`${path}/events`, { ...practice(server, minutes), title: `${minutes}` });
  }
  async function titles(when: string, cursor = ''): Promise<string[]> {
    const { items, nextCursor } = await succeeded(coach.get(`${path}/events?when=${when}&limit=2&cursor=${cursor}`));
    return [...items.map(({ title }: any) => title), ...(nextCursor ? await titles(when, nextCursor) : [])];
  }
  expect(await titles('upcoming')).toEqual(['-30', '100', '200', '300']);
  expect(await titles('past')).toEqual(['-100', '-300', '-500']);
});
