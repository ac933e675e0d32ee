import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buyProduct, uploadClip } from '../../test/analyses.ts';
import { TEST_PASSWORD } from '../../test/api-client.ts';
import { createTeam } from '../../test/teams.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';

let server: TestServer;
let coach: TestUser;
let teamPath: string;
beforeAll(async () => {
  server = await startTestServer();
  ({ coach, path: teamPath } = await createTeam(server, 0));
});
afterAll(() => server.stop());

async function post(path: string, body: string | Buffer | undefined, type?: string) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    body: body === undefined ? undefined : new Uint8Array(Buffer.from(body)),
    headers: { authorization: `Bearer ${await coach.accessToken()}`, ...(type && { 'content-type': type }) },
  });
  return { status: response.status, body: await response.text().then((text) => text && JSON.parse(text)) };
}

const TYPES = [undefined, 'text/plain;charset=UTF-8', 'application/x-www-form-urlencoded', 'Application/JSON'];
const refusal = (status: number, code: string, message: string) => ({ status, body: { code, message } });

describe('a body', () => {
  test.each(TYPES)('is read as JSON when its type is %s', async (type) => {
    expect((await post('/teams', '\ufeff{"name":"Équipe 🏀"}\r\n', type)).body.name).toBe('Équipe 🏀');
    for (const nothing of [undefined, '', '\n', 'null']) {
      expect((await post('/teams', nothing, type)).body).toMatchObject({ field: 'name' });
      expect((await post(`${teamPath}/join-code`, nothing, type)).status).toBe(200);
    }
  });

  test.each([
    ['cut short', '{"name":'],
    ['a form', 'name=Hawks'],
    ['in Latin-1', Buffer.from('{"name":"Équipe"}', 'latin1')],
  ])('is refused when it is %s', async (_, body) => {
    expect(await post('/teams', body)).toEqual(refusal(400, 'invalid_request', 'The request must be JSON, in UTF-8.'));
  });

  test('is refused in our own words when it is a list, too long or of no known type', async () => {
    expect(await post('/teams', '[]')).toEqual(refusal(400, 'invalid_request', 'The request must be a JSON object.'));
    expect(await post('/teams', ' '.repeat(70_000))).toEqual(
      refusal(413, 'invalid_request', 'That is too much to send at once. Shorten it.'),
    );
    expect(await post('/teams', '{}', 'json')).toEqual(
      refusal(415, 'invalid_request', 'Give a Content-Type like application/json.'),
    );
  });

  test('may hold null for an optional field', async () => {
    const signUp = { email: 'null@example.com', password: TEST_PASSWORD, timezone: null };
    await buyProduct(coach, 'tokens_1');
    const replies = [
      await server.guest.post('/auth/signup', signUp),
      await server.guest.post('/auth/signin', signUp),
      await coach.post('/purchases', { productId: 'tokens_1', storeTransactionId: 'n', teamId: null, receipt: null }),
      await coach.post(`/analyses/${await uploadClip(coach)}/confirm`, { creditSource: null, teamId: null }),
      await coach.post('/devices', { token: 'n', platform: null }),
      await server.guest.post('/auth/signout', { refreshToken: null }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 204, 204]);
  });
});

test.each(['%zz', 'x'.repeat(300), 'x', '%00'])('a malformed address is not found (%#)', async (id) => {
  const { status, body } = await coach.get(`/teams/${id}`);
  expect({ status, body }).toEqual(refusal(404, 'not_found', 'That address was not found.'));
});

test.each(['0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:59'])('a cursor at %s is refused', async (time) => {
  const id = crypto.randomUUID();
  const lists = {
    '/analyses': [time, id],
    [`${teamPath}/events`]: [time, id],
    '/training-entries': ['2027-01-01', time, id],
  };
  for (const [path, position] of Object.entries(lists)) {
    const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
    expect(await coach.get(`${path}?cursor=${cursor}`)).toMatchObject({ status: 400, body: { field: 'cursor' } });
  }
});

test('the reference gives the status that a call answers with, its refusals and the limits of its text', async () => {
  const { paths } = (await server.guest.get('/docs/json')).body;
  expect(Object.keys(paths['/me'].delete.responses)).toEqual(['204', 'default']);
  expect(Object.keys(paths['/analyses/{id}/video'].get.responses)).toEqual(['200', 'default']);
  const { requestBody, responses } = paths['/teams'].post;
  expect(requestBody.content['application/json'].schema.properties.name.maxLength).toBe(60);
  expect(responses.default.content['application/json'].schema.required).toEqual(['code', 'message']);
});
