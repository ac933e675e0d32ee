import { addDays } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedAnalysis } from '../../test/analyses.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { HOUR, MINUTE } from '../platform/clock.ts';
import { trainingDeletions, trainingEntries } from './tables.ts';

const NOW = '2027-01-06T12:00:00.000Z';
const TODAY = '2027-01-06';

let server: TestServer;
let user: TestUser;
let id: string;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(NOW);
  user = await server.signUp({ timezone: 'UTC' });
  id = crypto.randomUUID();
});

const put = (fields: object = {}, entryId = id, by = user) =>
  by.put(`/training-entries/${entryId}`, { type: 'form_work', minutes: 30, date: TODAY, editedAt: NOW, ...fields });
const add = (fields: object = {}) => put(fields, crypto.randomUUID());
const list = async (by = user) => (await by.get('/training-entries')).body.items;
const streak = async () => (await user.get('/me/streak')).body;

describe('saving an entry', () => {
  it('stores it once however often, and however close together, it is sent', async () => {
    const replies = await Promise.all([put(), put(), put({}, id.toUpperCase())]);
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
    expect(await list()).toEqual([
      { id, userId: user.id, type: 'form_work', minutes: 30, date: TODAY, notes: null, createdAt: NOW, editedAt: NOW },
    ]);
  });

  it.each(['🏀 👨‍👩‍👧 🇬🇷', 'ドリブル تمرين тренировка', '<b>x</b> &amp; "; drop table users; --', ' two\r\n\tlines \\n '])(
    'gives back the notes %j as typed',
    async (notes) => {
      await put({ notes });
      expect((await list())[0].notes).toBe(notes);
    },
  );

  it.each([
    [{ minutes: 0 }, 'minutes'],
    [{ minutes: 601 }, 'minutes'],
    [{ minutes: 1.5 }, 'minutes'],
    [{ minutes: '30' }, 'minutes'],
    [{ type: 'yoga' }, 'type'],
    [{ date: '2027-01-07' }, 'date'],
    [{ date: '2026-02-30' }, 'date'],
    [{ date: NOW }, 'date'],
    [{ notes: 'a\0b' }, 'notes'],
    [{ notes: 'x'.repeat(1001) }, 'notes'],
    [{ editedAt: 'yesterday' }, 'editedAt'],
  ])('refuses %j and keeps what it had', async (fields, field) => {
    await put({ minutes: 45, editedAt: '2027-01-06T11:00:00Z' });
    expect(await put(fields)).toMatchObject({ status: 400, body: { field } });
    expect(await list()).toMatchObject([{ minutes: 45 }]);
  });

  it("judges today by the user's zone, or by the zone where the entry was written", async () => {
    expect((await add({ date: '2027-01-07', timezone: 'Pacific/Kiritimati' })).status).toBe(200);
    expect((await add({ date: '2027-01-08', timezone: 'Pacific/Kiritimati' })).status).toBe(400);
    await user.patch('/me', { timezone: 'Pacific/Kiritimati' });
    expect((await add({ date: '2027-01-07' })).status).toBe(200);
  });

  it("judges by the user's zone when the server does not know the device's", async () => {
    expect((await add({ timezone: 'Mars/Olympus' })).status).toBe(200);
    expect((await add({ date: '2027-01-07', timezone: 'Mars/Olympus' })).body.field).toBe('date');
  });

  it('keeps the later edit in either order, and the first of two at the same moment', async () => {
    await put({ minutes: 10, editedAt: '0001-01-01T00:00:00Z' });
    await put({ minutes: 20, editedAt: '2027-01-06T11:00:00Z' });
    expect((await put({ minutes: 30, editedAt: '2027-01-06T12:00:00+02:00' })).body.minutes).toBe(20);
    expect((await put({ minutes: 40, editedAt: '2027-01-06T11:00:00Z' })).body.minutes).toBe(20);
  });

  it('takes a future edit as made now, and a repeat of it as nothing new', async () => {
    const fromFastClock = { minutes: 10, editedAt: '2099-01-01T00:00:00Z' };
    expect(Date.parse((await put(fromFastClock)).body.editedAt)).toBeLessThan(Date.parse(NOW) + MINUTE);
    server.clock.advance(HOUR);
    expect((await put({ minutes: 20, editedAt: server.clock.now() })).body.minutes).toBe(20);
    expect((await put(fromFastClock)).body.minutes).toBe(20);
    expect((await put({ ...fromFastClock, minutes: 30 })).body.minutes).toBe(30);
  });
});

describe('deleting an entry', () => {
  it.each([true, false])('is never undone by a late write (entry seen before: %s)', async (seen) => {
    if (seen) await put();
    expect((await user.delete(`/training-entries/${id}`)).status).toBe(204);
    expect((await user.delete(`/training-entries/${id}`)).status).toBe(204);
    expect(await put({ editedAt: '2099-01-01T00:00:00Z' })).toMatchObject({
      status: 410,
      body: { code: 'entry_deleted' },
    });
    expect(await list()).toEqual([]);
  });

  it("leaves another user's entry with the same id alone", async () => {
    const other = await server.signUp();
    await put({ notes: 'mine' });
    expect((await put({ minutes: 5, editedAt: '2020-01-01T00:00:00Z' }, id, other)).body.notes).toBeNull();
    await other.delete(`/training-entries/${id}`);
    expect(await list(other)).toEqual([]);
    expect(await list()).toMatchObject([{ minutes: 30, notes: 'mine' }]);
  });

  it('leaves nothing once the account is deleted', async () => {
    await add();
    await user.delete(`/training-entries/${id}`);
    await user.delete('/me', { password: user.password });
    for (const table of [trainingEntries, trainingDeletions]) {
      expect(await server.services.db.$count(table, eq(table.userId, user.id))).toBe(0);
    }
  });
});

describe('reading the log', () => {
  it('pages newest first without a gap or a repeat, and filters by date', async () => {
    for (let index = 0; index < 11; index++) await add({ date: addDays(TODAY, -(index % 3)) });
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const { items, nextCursor } = (await user.get(`/training-entries?limit=2&cursor=${cursor}`)).body;
      paged.push(...items);
      cursor = nextCursor;
    }
    expect(paged).toEqual(await list());
    expect(paged.map((entry) => entry.date.at(-1)).join('')).toBe('66665555444');
    expect((await user.get('/training-entries?from=2027-01-05&to=2027-01-05')).body.items).toHaveLength(4);
    expect((await user.get('/training-entries?cursor=nonsense')).status).toBe(400);
  });

  it('feeds a reader every change while writes go on', async () => {
    const copy = new Set<string>();
    let after = 0;
    async function catchUp() {
      const { body } = await user.get(`/training-entries/changes?after=${after}&limit=3`);
      for (const entry of body.entries) copy.add(entry.id);
      for (const gone of body.deletedIds) copy.delete(gone);
      after = body.revision;
      if (body.hasMore) await catchUp();
    }
    let writing = true;
    const writes = Array.from({ length: 40 }, async (_, index) => {
      const { body } = await add();
      if (index % 2) await user.delete(`/training-entries/${body.id}`);
    });
    void Promise.all(writes).finally(() => (writing = false));
    while (writing) await catchUp();
    await catchUp();
    expect(copy.size).toBe(20);
    expect(copy).toEqual(new Set((await list()).map((entry: { id: string }) => entry.id)));
  });
});

describe('the streak', () => {
  it('keeps the week of a deleted analysis, and drops that of a deleted entry', async () => {
    expect(await streak()).toMatchObject({ current: 0, longest: 0 });
    const analysisId = await seedAnalysis(server, user, { overallScore: 70, at: new Date('2026-12-30T12:00:00Z') });
    await put();
    expect((await streak()).current).toBe(2);
    expect((await user.delete(`/analyses/${analysisId}`)).status).toBe(204);
    expect((await streak()).weeks.slice(-2)).toMatchObject([{ analyses: 1 }, { minutes: { form_work: 30 } }]);
    await user.delete(`/training-entries/${id}`);
    expect((await streak()).current).toBe(1);
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-10T10:00:00Z'],
    ['Pacific/Pago_Pago', '2027-01-11T11:00:00Z'],
  ])('turns at Monday midnight in %s', async (timezone, midnight) => {
    await user.patch('/me', { timezone });
    await put({ date: '2027-01-03' });
    server.clock.set(new Date(Date.parse(midnight) - MINUTE));
    expect((await streak()).current).toBe(1);
    server.clock.set(midnight);
    expect(await streak()).toMatchObject({ current: 0, longest: 1 });
  });
});
