import { afterAll, beforeAll, expect, it } from 'vitest';
import { seedAnalysis, shotScoring, uploadClip } from '../../test/analyses.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const scoresIn = (page: any) => page.items.map((item: any) => item.overallScore);

it('pages newest first through equal times, without uploads in progress', async () => {
  const user = await server.signUp();
  const days = ['01', '02', '02', '02', '03'];
  for (const [index, day] of days.entries()) {
    await seedAnalysis(server, user, { overallScore: 60 + index, at: `2026-12-${day}T10:00:00Z` });
  }
  await uploadClip(user);

  const scores = [];
  for (let cursor = ''; cursor !== null;) {
    const page = (await user.get(`/analyses?limit=2&cursor=${cursor}`)).body;
    scores.push(...scoresIn(page));
    cursor = page.nextCursor;
  }
  expect([scores[0], scores.at(-1)]).toEqual([64, 60]);
  expect(scores.toSorted()).toEqual([60, 61, 62, 63, 64]);
  expect((await user.get('/analyses?cursor=nonsense')).status).toBe(400);
});

it("filters by dates in the user's time zone, both ends included", async () => {
  const user = await server.signUp({ timezone: 'Pacific/Kiritimati' });
  const times = ['01T09:59:59', '01T10:00:00', '02T09:59:59', '02T10:00:00'];
  for (const [index, time] of times.entries()) {
    await seedAnalysis(server, user, { overallScore: 60 + index, at: `2026-12-${time}Z` });
  }
  expect(scoresIn((await user.get('/analyses?from=2026-12-02&to=2026-12-02')).body)).toEqual([62, 61]);
  expect(scoresIn((await user.get('/analyses?from=1900-01-01&to=9999-12-31')).body)).toHaveLength(4);
  expect((await user.get('/analyses?from=2026-12-03&to=2026-12-02')).body.field).toBe('to');
});

it('charts oldest first, leaves out unseen rows, and names the shot before', async () => {
  const user = await server.signUp();
  const criteria = shotScoring(80).criteria.map((row) => ({ ...row, confidence: 'measured' as const }));
  const arcUnseen = criteria.map((row) =>
    row.criterion === 'arc' ? { ...row, confidence: 'not_seen' as const } : row,
  );
  const first = await seedAnalysis(server, user, { overallScore: 80, at: '2026-12-01', shot: { criteria } });
  const second = await seedAnalysis(server, user, {
    overallScore: 71,
    at: '2026-12-02',
    shot: { criteria: arcUnseen },
  });

  const points = async (query: string) => (await user.get(`/analyses/progress${query}`)).body.points;
  expect(await points('')).toMatchObject([{ score: 80 }, { score: 71 }]);
  expect(await points('?limit=1')).toMatchObject([{ analysisId: second }]);
  expect(await points('?criterion=arc')).toMatchObject([{ analysisId: first, score: 8 }]);
  expect((await user.get(`/analyses/${second}`)).body.previous).toEqual({ id: first, overallScore: 80 });
});
