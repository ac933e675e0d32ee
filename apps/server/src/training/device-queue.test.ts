import type { TrainingFields } from '@shot-analysis/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import {
  createDevice,
  entriesOnServer,
  goodNetwork,
  noNetwork,
  type Device,
  type RunningApp,
} from '../../test/training-device.ts';
import { seedTraining } from '../../test/training-entries.ts';
import { resetPassword } from '../accounts/change-password.ts';
import { DAY, HOUR, MINUTE } from '../platform/clock.ts';

let server: TestServer;
let user: TestUser;
let device: Device;
let app: RunningApp;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set('2027-01-06T12:00:00Z');
  user = await server.signUp({ timezone: 'UTC' });
  device = await createDevice(server, user);
  app = await device.launch();
});

const [FIRST, SECOND] = [crypto.randomUUID(), crypto.randomUUID()];
const session = (minutes: number, date = '2027-01-06'): TrainingFields => ({
  type: 'form_work',
  minutes,
  date,
  notes: null,
});
const minutesOnServer = async () => (await entriesOnServer(user)).map((entry) => entry.minutes).sort();

describe('the queue', () => {
  it('keeps an edit that is made while its earlier version is in flight', async () => {
    await app.save(FIRST, session(10));
    device.network = async (deliver, { method }) => {
      if (method === 'put') await app.save(FIRST, session(20));
      return deliver();
    };
    await app.sync();
    expect(app.entries()).toMatchObject([{ minutes: 20, pending: true }]);
    device.network = goodNetwork;
    await app.sync();
    expect(await minutesOnServer()).toEqual([20]);
  });

  it('keeps the time of an edit that is made while a slow reply is on its way', async () => {
    const other = await (await createDevice(server, user)).launch();
    device.network = async (deliver) => {
      const reply = await deliver();
      device.network = goodNetwork;
      for (const [it, minutes] of [
        [other, 10],
        [app, 20],
      ] as const) {
        server.clock.advance(MINUTE);
        await it.save(FIRST, session(minutes));
      }
      return reply;
    };
    for (const it of [app, other, app]) await it.sync();
    expect(await minutesOnServer()).toEqual([20]);
  });

  it('keeps an edit that is made after the clock has jumped back', async () => {
    await app.save(FIRST, session(10));
    await app.sync();
    device.clockErrorMs = -400 * DAY;
    await app.save(FIRST, session(20));
    await app.sync();
    expect(await minutesOnServer()).toEqual([20]);
  });

  it('marks a refused entry, sends the ones behind it, and takes the fix', async () => {
    await app.save(FIRST, session(10, '2027-02-01'));
    await app.save(SECOND, session(20));
    await app.sync();
    expect(await minutesOnServer()).toEqual([20]);
    expect(app.entries().find(({ id }) => id === FIRST)?.refusal).toMatch(/not come yet/);
    await app.save(FIRST, session(10));
    await app.sync();
    expect(await minutesOnServer()).toEqual([10, 20]);
  });

  it('sends an entry from a fast clock by itself once its day has come', async () => {
    server.clock.set('2027-01-06T23:58:00Z');
    await app.save(FIRST, session(10, '2027-01-07'));
    await app.sync();
    server.clock.advance(3 * MINUTE);
    await app.sync();
    expect(await minutesOnServer()).toEqual([10]);
  });

  it('outlasts an expired token and a forced sign-out', async () => {
    await app.save(FIRST, session(10));
    server.clock.advance(2 * HOUR);
    await app.sync();
    await app.save(SECOND, session(20));
    const password = await resetPassword(server.services.db, user.id);
    await app.sync();
    expect(device.isSignedIn()).toBe(false);
    await device.signIn(password);
    app = await device.launch();
    await app.sync();
    expect(app.view()).toMatchObject({ entries: { length: 2 }, pendingWrites: 0, syncFailure: null });
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await app.save(FIRST, session(10));
    await app.sync();
  });

  it('calls a deletion back before any tab has sent it', async () => {
    const undo = await app.remove(app.entries()[0]!);
    await Promise.all([app.sync(), (await device.launch()).sync()]);
    await undo();
    server.clock.advance(MINUTE);
    await app.sync();
    expect(await entriesOnServer(user)).toMatchObject([{ id: FIRST }]);
  });

  it('makes one entry when two devices undo too late', async () => {
    const other = await (await createDevice(server, user)).launch();
    await other.sync();
    const undos = await Promise.all([app, other].map((it) => it.remove(it.entries()[0]!)));
    server.clock.advance(MINUTE);
    await Promise.all([app.sync(), other.sync()]);
    expect(await minutesOnServer()).toEqual([]);
    await Promise.all(undos.map((undo) => undo()));
    await Promise.all([app.sync(), other.sync()]);
    expect(await minutesOnServer()).toEqual([10]);
  });
});

describe('storage', () => {
  it('holds what two offline tabs saved', async () => {
    const otherTab = await device.launch();
    await Promise.all([app.save(FIRST, session(10)), otherTab.save(SECOND, session(20))]);
    await (await device.launch()).sync();
    expect(await minutesOnServer()).toEqual([10, 20]);
  });

  it('keeps 5,000 entries readable offline, and fetches few of them again', async () => {
    await seedTraining(server, user, { count: 5000 });
    await app.sync();
    device.network = noNetwork;
    app = await device.launch();
    expect(app.entries()).toHaveLength(5000);
    const sizes: number[] = [];
    device.network = (deliver) => deliver().then((reply) => (sizes.push(reply.data.length), reply));
    await app.sync();
    expect(sizes).toEqual([expect.toSatisfy((size) => size < 1000)]);
  });

  it('stays within its budget under long notes, and still shows everything online', async () => {
    await seedTraining(server, user, { count: 3000, notes: 'x'.repeat(1000) });
    await app.sync();
    expect(Math.max(...[...device.disk.values()].map((value) => value.length))).toBeLessThan(151_000);
    app = await device.launch();
    expect(app.entries().filter(({ date }) => date > '2025')).toHaveLength(2 * 736);
    await app.sync();
    expect(app.entries()).toHaveLength(3000);
  });

  it('gives up its copy of the log for a new entry when the disk is full, and says so when that is not enough', async () => {
    await seedTraining(server, user, { count: 50 });
    await app.sync();
    device.quota = [...device.disk.values()].join('').length;
    await app.save(FIRST, session(10));
    app = await device.launch();
    await app.sync();
    expect(app.view()).toMatchObject({ entries: { length: 51 }, pendingWrites: 0 });
    device.quota = 0;
    await expect(app.save(SECOND, session(20))).rejects.toThrow('quota');
    expect(app.entries()).toHaveLength(51);
  });

  it('fetches a damaged part of its copy again', async () => {
    await seedTraining(server, user, { count: 200 });
    await app.sync();
    device.disk.set('training/copy/a', '{"revision":');
    app = await device.launch();
    await app.sync();
    expect(app.entries()).toHaveLength(200);
  });
});
