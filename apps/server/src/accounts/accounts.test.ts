import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiClient, TEST_PASSWORD } from '../../test/api-client.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { DAY, MINUTE, SECOND } from '../platform/clock.ts';
import { changePassword, resetPassword } from './change-password.ts';
import { registerDevice } from './devices.ts';
import { findSignedIn } from './sessions.ts';
import { devices, sessions } from './tables.ts';
import { findUserByEmail } from './users.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const signIn = (email: string, password = TEST_PASSWORD) => server.guest.post('/auth/signin', { email, password });
const refresh = (refreshToken: string) => server.guest.post('/auth/refresh', { refreshToken });
const meWith = (accessToken: string) => apiClient(server.url, () => accessToken).get('/me');

describe('signing up and in', () => {
  it('trims and folds the email, and stores only an Argon2id hash', async () => {
    const body = { email: '  Player.One@Example.COM ', password: 'café au lait', timezone: 'Asia/Tokyo' };
    const { accessToken } = (await server.guest.post('/auth/signup', body)).body;
    const me = (await meWith(accessToken)).body;
    expect(me).toMatchObject({ email: 'player.one@example.com', timezone: 'Asia/Tokyo', onboarded: false });
    expect(me).not.toHaveProperty('passwordHash');
    expect((await findUserByEmail(server.services.db, me.email))?.passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,/,
    );
    expect((await signIn('PLAYER.ONE@example.com', 'café au lait'.normalize('NFD'))).status).toBe(200);
    expect((await server.guest.post('/auth/signup', body)).body).toMatchObject({ code: 'email_taken' });
  });

  it.each([
    [{ email: 'nobody', password: TEST_PASSWORD }, 'email'],
    [{ email: 'a\0b@example.com', password: TEST_PASSWORD }, 'email'],
    [{ email: 'a@example.com', password: 'short' }, 'password'],
    [{ email: 'a@example.com', password: TEST_PASSWORD, timezone: 'Mars/Olympus' }, 'timezone'],
  ])('names the field at fault in %j', async (body, field) => {
    expect(await server.guest.post('/auth/signup', body)).toMatchObject({ status: 400, body: { field } });
  });

  it('signs in a phone whose time zone the server does not know', async () => {
    const { email, password } = await server.signUp();
    expect((await server.guest.post('/auth/signin', { email, password, timezone: 'Mars/Olympus' })).status).toBe(200);
  });

  it('gives one answer for a wrong email and a wrong password', async () => {
    const user = await server.signUp();
    const wrongPassword = await signIn(user.email, 'not the password');
    expect(wrongPassword.status).toBe(401);
    expect((await signIn('unknown@example.com')).body).toEqual(wrongPassword.body);
  });

  it('throttles a burst of guesses until the window ends, and no other account', async () => {
    const [user, teammate] = [await server.signUp(), await server.signUp()];
    const guesses = await Promise.all(Array.from({ length: 15 }, (_, n) => signIn(user.email, `guess ${n}`)));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await signIn(user.email)).status).toBe(429);
    expect((await signIn(teammate.email)).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await signIn(user.email)).status).toBe(200);
  });

  it('does not hold a burst of right passwords against the account', async () => {
    const { email } = await server.signUp();
    await Promise.all(Array.from({ length: 25 }, () => signIn(email)));
    const guesses = await Promise.all(Array.from({ length: 9 }, () => signIn(email, 'a wrong one')));
    expect(guesses.map(({ status }) => status)).toEqual(Array(9).fill(401));
    expect((await signIn(email)).status).toBe(200);
  });

  it('lets a team of 40 sign up and in from one address', async () => {
    const team = await Promise.all(Array.from({ length: 40 }, () => server.signUp()));
    const replies = await Promise.all(team.map(({ email }) => signIn(email)));
    expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(200));
  });
});

describe('sessions', () => {
  it('expires an access token and renews it with the refresh token', async () => {
    const tokens = await (await server.signUp()).tokens();
    server.clock.advance(16 * MINUTE);
    expect((await meWith(tokens.accessToken)).status).toBe(401);
    expect((await meWith((await refresh(tokens.refreshToken)).body.accessToken)).status).toBe(200);
    expect(JSON.stringify(await server.services.db.select().from(sessions))).not.toContain(tokens.refreshToken);
  });

  it('repeats a rotation for 60 s, then refuses the old token', async () => {
    const { refreshToken } = await (await server.signUp()).tokens();
    const replies = await Promise.all([refresh(refreshToken), refresh(refreshToken), refresh(refreshToken)]);
    const successor = replies[0].body.refreshToken;
    expect(successor).not.toBe(refreshToken);
    expect(replies.map(({ body }) => body.refreshToken)).toEqual(Array(3).fill(successor));
    server.clock.advance(61 * SECOND);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(successor)).status).toBe(200);
  });

  it('ends after 180 idle days', async () => {
    const { refreshToken } = await (await server.signUp()).tokens();
    server.clock.advance(181 * DAY);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('revokes both tokens and the push token of one device on sign-out', async () => {
    const user = await server.signUp();
    const [phone, tablet] = [await user.tokens(), (await signIn(user.email)).body];
    await user.post('/devices', { token: 'phone-token', platform: 'ios' });
    expect(await server.services.db.$count(devices)).toBe(1);
    await server.guest.post('/auth/signout', { refreshToken: phone.refreshToken });
    expect((await meWith(phone.accessToken)).status).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect(await server.services.db.$count(devices)).toBe(0);
    expect((await meWith(tablet.accessToken)).status).toBe(200);
  });

  it('refuses a push token that arrives as its session ends', async () => {
    const user = await server.signUp();
    const { sessionId } = (await findSignedIn(server.services, await user.accessToken()))!;
    await user.post('/auth/signout');
    await expect(registerDevice(server.services, sessionId, { token: 'late' })).rejects.toMatchObject({ status: 401 });
  });
});

describe('the account', () => {
  it('changes only the fields that were sent', async () => {
    const user = await server.signUp({ birthYear: 2014, level: 'youth' });
    const { body } = await user.patch('/me', { displayName: ' <b>李</b> 🏀 ', hand: 'left', email: 'x@example.com' });
    expect(body).toMatchObject({ displayName: '<b>李</b> 🏀', hand: 'left', birthYear: 2014, email: user.email });
    expect((await user.patch('/me', {})).body).toEqual(body);
    expect((await user.patch('/me', { birthYear: 14 })).body.field).toBe('birthYear');
    expect((await user.patch('/me', { displayName: '   ' })).body.field).toBe('displayName');
  });

  it('signs out other devices when the password changes', async () => {
    const user = await server.signUp();
    const tablet = (await signIn(user.email)).body;
    expect((await user.post('/me/password', { currentPassword: 'no', newPassword: 'a new one' })).status).toBe(403);
    const changed = await user.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: 'a new one' });
    expect((await meWith(changed.body.accessToken)).status).toBe(200);
    expect((await refresh(tablet.refreshToken)).status).toBe(401);
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, 'a new one')).status).toBe(200);
  });

  it("lets a locked-out user in with the operator's reset, and signs out every device", async () => {
    const user = await server.signUp();
    await Promise.all(Array.from({ length: 11 }, () => signIn(user.email, 'forgotten')));
    const password = await resetPassword(server.services.db, user.id);
    expect((await user.get('/me')).status).toBe(401);
    expect((await signIn(user.email, password)).status).toBe(200);
  });

  it("does not let a change that was under way undo the operator's reset", async () => {
    const user = await server.signUp();
    const before = (await findUserByEmail(server.services.db, user.email))!;
    const password = await resetPassword(server.services.db, user.id);
    const change = { currentPassword: TEST_PASSWORD, newPassword: 'a new one' };
    await expect(changePassword(server.services, before, change)).rejects.toMatchObject({ status: 401 });
    expect((await signIn(user.email, password)).status).toBe(200);
  });

  it('is deleted only with its password, and its tokens end at once', async () => {
    const user = await server.signUp();
    const { refreshToken } = await user.tokens();
    expect((await user.delete('/me', { password: 'wrong' })).status).toBe(403);
    expect((await user.delete('/me', { password: TEST_PASSWORD })).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await server.guest.post('/auth/signup', { email: user.email, password: TEST_PASSWORD })).status).toBe(200);
  });
});
