import { hashPassword } from '../src/accounts/passwords.ts';
import { startSession } from '../src/accounts/sessions.ts';
import { users } from '../src/accounts/tables.ts';
import { sendMessage } from '../src/chat/messages.ts';
import { onlyRow, transact } from '../src/platform/database.ts';
import { buyProduct, seedAnalysis } from './analyses.ts';
import { apiClient, succeeded, TEST_PASSWORD } from './api-client.ts';
import { practice } from './teams.ts';
import type { TestServer } from './test-server.ts';

export const ROLES = ['guest', 'stranger', 'player', 'removed', 'coach'] as const;
export type Role = (typeof ROLES)[number];
export type Scene = Awaited<ReturnType<typeof setScene>>;
export type Actor = Scene['cast'][Role];

export const TRAINING = { type: 'form_work', minutes: 30, date: '2020-01-06', editedAt: '2020-01-06T12:00:00Z' };

let passwordHash: Promise<string> | undefined;

/** Made in the database, since hashing a password for each of some 250 users would take most of the test's time. */
async function addUser({ services, url }: TestServer, displayName: string) {
  passwordHash ??= hashPassword(TEST_PASSWORD);
  const email = `${crypto.randomUUID()}@example.com`;
  const row = {
    email,
    displayName,
    passwordHash: await passwordHash,
    timezone: 'UTC',
    createdAt: services.clock.now(),
  };
  const { id } = onlyRow(await services.db.insert(users).values(row).returning());
  const tokens = await transact(services.db, (tx) => startSession(services, tx, id));
  return { ...apiClient(url, () => tokens.accessToken), ...tokens, id, email };
}

/** A team with a balance, an event and a message. Its player owns an analysis and a training entry. */
export async function setScene(server: TestServer) {
  const [stranger, player, removed, coach, teammate] = await Promise.all([
    addUser(server, 'Stranger'),
    addUser(server, 'Player One'),
    addUser(server, 'Player Two'),
    addUser(server, 'Coach A'),
    addUser(server, 'Player Three'),
  ]);
  const guest = { ...server.guest, id: '', email: 'guest@example.com', accessToken: '', refreshToken: 'none' };

  const { id: teamId, joinCode: oldCode } = await succeeded(coach.post('/teams', { name: 'Under 14' }));
  const team = `/teams/${teamId}`;
  for (const user of [player, removed, teammate]) await succeeded(user.post('/teams/join', { code: oldCode }));
  await succeeded(coach.delete(`${team}/members/${removed.id}`));

  const entryId = crypto.randomUUID();
  const [{ joinCode }, event, message, analysisId] = await Promise.all([
    succeeded(coach.get(team)),
    succeeded(coach.post(`${team}/events`, practice(server))),
    sendMessage(server.services, teammate.id, { teamId, text: 'words for the team', clientId: 'first' }),
    seedAnalysis(server, player),
    succeeded(player.put(`/training-entries/${entryId}`, { ...TRAINING, notes: 'words of my own' })),
    buyProduct(coach, 'team_10', teamId),
  ]);

  return {
    cast: { guest, stranger, player, removed, coach },
    teamId,
    oldCode,
    team,
    teammateId: teammate.id,
    event: `${team}/events/${event.id}`,
    message: `${team}/messages/${message!.id}`,
    analysis: `/analyses/${analysisId}`,
    entry: `/training-entries/${entryId}`,
    /** Text that may appear in no reply to anyone but its readers. */
    secrets: [
      { readers: ['player'], texts: [analysisId, player.email, 'words of my own'] },
      { readers: ['coach'], texts: [joinCode, coach.email] },
      { readers: ['player', 'coach'], texts: [event.title, message!.text, 'Player Three'] },
    ] as { readers: Role[]; texts: string[] }[],
  };
}
