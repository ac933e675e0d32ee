import { addDays, localDateAt, streakOf, TRAINING_TYPES, type TrainingFields } from '@shot-analysis/core';
import { v5 } from 'uuid';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createBadNetwork, seededDice } from '../../test/bad-network.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { createDevice, entriesOnServer, noNetwork } from '../../test/training-device.ts';
import { DAY, HOUR, SECOND } from '../platform/clock.ts';

const OPERATIONS = 1000;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

it.each([
  { seed: 1, clocksJump: false },
  { seed: 2, clocksJump: true },
])(
  'two devices lose, double and revive nothing (seed $seed, clocks jump: $clocksJump)',
  async ({ seed, clocksJump }) => {
    const dice = seededDice(seed);
    server.clock.set('2026-12-31T21:00:00Z');
    const user = await server.signUp({ timezone: 'UTC' });
    const { network: flaky, settle, releaseOne, mend, faults, deliveredNotes } = createBadNetwork(seed + 100);

    const phones = await Promise.all(
      [3 * DAY, -5 * HOUR].map(async (clockErrorMs) => {
        const device = await createDevice(server, user, clockErrorMs);
        const app = await device.launch();
        await app.sync();
        device.network = flaky;
        return { device, app };
      }),
    );
    type Phone = (typeof phones)[number];

    // What the player meant. Notes are unique, so they name a version.
    const versions = new Map<string, TrainingFields[]>();
    const editedAway = new Set<string | null>();
    const deleted = new Set<string>();
    const record = (id: string, fields: TrainingFields) => versions.set(id, [...(versions.get(id) ?? []), fields]);
    const today = () => localDateAt(server.clock.now(), 'UTC');

    async function restart(phone: Phone) {
      phone.app.killAfter(0);
      if (!phone.device.isSignedIn()) await phone.device.signIn();
      phone.app = await phone.device.launch();
    }

    async function write(phone: Phone, id: string, notes: string) {
      const replaced = phone.app.entries().find((entry) => entry.id === id);
      const fields = {
        type: dice.pick(TRAINING_TYPES),
        minutes: 1 + dice.below(600),
        date: addDays(today(), -dice.below(200)),
        notes,
      };
      const isKilled = dice.below(12) === 0;
      if (isKilled) phone.app.killAfter(dice.below(3));
      const confirmed = await phone.app.save(id, fields).then(
        () => true,
        () => false,
      );
      if (isKilled) await restart(phone);
      const isShown = phone.app.entries().some((entry) => entry.notes === notes);
      expect(isShown || (isKilled && !confirmed), 'a saved entry is shown at once and after a kill').toBe(true);
      if (!isShown) return;
      record(id, fields);
      if (replaced) editedAway.add(replaced.notes);
    }

    for (let operation = 0; operation < OPERATIONS; operation++) {
      server.clock.advance(10 * SECOND);
      const phone = dice.pick(phones);
      if (!phone.device.isSignedIn()) await restart(phone);
      // Among the newest few, so that the two devices often touch the same entry.
      const recentIds = [...versions.keys()].slice(-6);
      const entries = new Map(phone.app.entries().map((it) => [it.id, it]));
      const entry = entries.get(dice.pick(recentIds));
      const roll = dice.below(100);

      if (roll < 8) {
        phone.app.killAfter(dice.below(12));
        void phone.app.sync();
        await settle();
        await restart(phone);
      } else if (roll < 14) {
        phone.device.network = dice.pick([noNetwork, flaky, flaky]);
        if (clocksJump) phone.device.clockErrorMs = (dice.below(200) - 100) * HOUR;
      } else if (roll < 20 || !entry) {
        await write(phone, crypto.randomUUID(), `new ${operation} 🏀`);
      } else if (roll < 84) {
        await write(phone, entry.id, `edit ${operation} <b>`);
      } else {
        const undo = await phone.app.remove(entry);
        void phone.app.sync();
        const regret = dice.pick(['never', 'never', 'at once', 'too late']);
        if (regret !== 'at once') deleted.add(entry.id);
        if (regret === 'too late') {
          server.clock.advance(10 * SECOND);
          const { type, minutes, date, notes } = entry;
          record(v5(`undo:${entry.id}`, v5.URL), { type, minutes, date, notes });
        }
        if (regret !== 'never') await undo();
      }

      void phone.app.sync();
      await settle();
      if (dice.below(3) > 0) await releaseOne();
    }

    for (const { device } of phones) device.network = flaky;
    await mend();
    server.clock.advance(HOUR);
    for (const phone of [...phones, ...phones]) {
      await phone.app.sync();
      if (!phone.device.isSignedIn()) await restart(phone).then(() => phone.app.sync());
    }

    const stored = await entriesOnServer(user);
    expect(stored.map(({ id }) => id).sort()).toEqual([...versions.keys()].filter((id) => !deleted.has(id)).sort());
    for (const { id, type, minutes, date, notes } of stored) {
      const made = versions.get(id)!;
      // With clocks that jump unseen no one can tell which of two blind edits came last, but an edit still beats what it saw.
      const allowed = clocksJump
        ? made.filter((it, index) => index === 0 || !editedAway.has(it.notes))
        : made.slice(-1);
      expect(allowed).toContainEqual({ type, minutes, date, notes });
      const unsent = made.filter((it) => !editedAway.has(it.notes) && !deliveredNotes.has(it.notes));
      expect(unsent, 'edits that never left their device').toEqual([]);
    }

    const byId = (entries: { id: string }[]) =>
      new Map(entries.map((entry) => [entry.id, { ...entry, userId: user.id }]));
    const streak = (await user.get('/me/streak')).body;
    for (const phone of phones) {
      phone.device.network = noNetwork;
      await restart(phone);
      expect(byId(phone.app.entries())).toEqual(byId(stored));
      expect(phone.app.view()).toMatchObject({ pendingWrites: 0, pendingDeletions: 0 });
      expect(streakOf(phone.app.view(), today())).toEqual(streak);
    }
    expect(Math.min(stored.length, deleted.size)).toBeGreaterThan(50);
    expect(Math.min(...Object.values(faults)), 'writes that met the rarest fault').toBeGreaterThan(8);
  },
);
