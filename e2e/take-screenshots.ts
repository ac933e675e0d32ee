// Takes the README's pictures from the running app. Every score in them is the engine's own, for the drawn shooter.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { execa } from 'execa';
import { buyProduct, uploadClip, waitForOutcome } from '../apps/server/test/analyses.ts';
import { succeeded } from '../apps/server/test/api-client.ts';
import startSharedCluster from '../apps/server/test/shared-cluster.ts';
import { startTestServer, type TestServer, type TestUser } from '../apps/server/test/test-server.ts';
import { findChromium } from './support/chromium.ts';
import { phoneOf } from './support/phone.ts';
import { drawnClip, FAULTS, type Form } from '../packages/engine/test-support/drawn-shooter/index.ts';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');
const WEB_ROOT = process.env.WEB_ROOT ?? join(import.meta.dirname, '../apps/mobile/dist');
const TODAY = new Date('2027-03-18T17:30:00Z');
const DAY_MS = 86_400_000;

/** One shot a week, from a shooter who sheds these faults. */
const LASTING_FAULTS = ['follow_through', 'arc'] as const;
const PASSING_FAULTS = [
  ['knee_bend', 'landing', 'balance', 'eyes_on_target', 'shot_pocket'],
  ['knee_bend', 'landing', 'balance', 'shot_pocket'],
  ['knee_bend', 'landing', 'shot_pocket'],
  ['knee_bend', 'landing', 'balance', 'eyes_on_target'],
  ['knee_bend', 'landing'],
  ['knee_bend'],
] as const;

/** Returns the id of the newest analysis. */
async function playSeason(server: TestServer, user: TestUser): Promise<string> {
  let id = '';
  for (const [week, passing] of PASSING_FAULTS.entries()) {
    const day = new Date(TODAY.getTime() - (PASSING_FAULTS.length - 1 - week) * 7 * DAY_MS);
    server.clock.set(day);
    if (week === 0) await buyProduct(user, 'tokens_3');
    if (week % 3 === 0) await buyProduct(user, 'player_monthly');

    const form: Partial<Form> = Object.assign(
      {},
      ...[...LASTING_FAULTS, ...passing].map((fault) => FAULTS[fault].form),
    );
    id = await uploadClip(user, await drawnClip({ form, scene: { durationSec: 3.2 } }));
    await succeeded(user.post(`/analyses/${id}/confirm`, {}));
    const { status, errorMessage } = await waitForOutcome(user, id);
    if (status !== 'done') throw new Error(`A drawn shot was sent back: ${errorMessage}`);

    const entries = [
      { type: 'form_work', minutes: 15 + 15 * (week % 3), daysAgo: 0, notes: 'Chair touch' },
      { type: 'basketball_time', minutes: 60 + 30 * (week % 2), daysAgo: 2, notes: 'Team practice' },
    ];
    for (const { daysAgo, ...entry } of entries) {
      const date = new Date(day.getTime() - daysAgo * DAY_MS).toISOString().slice(0, 10);
      await succeeded(
        user.put(`/training-entries/${crypto.randomUUID()}`, { ...entry, date, editedAt: day.toISOString() }),
      );
    }
  }
  return id;
}

async function save(page: Page, name: string): Promise<void> {
  await page.waitForLoadState('networkidle');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(1500);
    // A palette makes the file a third of the size.
    const palette = 'split[a][b];[a]palettegen=stats_mode=single[p];[b][p]paletteuse=dither=none';
    const file = join(FOLDER, `${name}-${colorScheme}.png`);
    await execa('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-vf', palette, file], { input: await page.screenshot() });
  }
}

await mkdir(FOLDER, { recursive: true });
const stopCluster = await startSharedCluster();
const server = await startTestServer({ webRoot: WEB_ROOT, worker: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const user = await server.signUp({ displayName: 'Player One' });
  const newest = await playSeason(server, user);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  const phone = phoneOf(page, server);
  await phone.setTime(new Date(TODAY.getTime() + 600_000));
  await phone.signIn(user);
  for (const [name, path] of Object.entries({
    home: '/',
    result: `/result/${newest}`,
    history: '/history',
    shop: '/shop',
    log: '/training',
  })) {
    await phone.open(path);
    await save(page, name);
  }
} finally {
  await browser.close();
  await server.stop();
  await stopCluster();
}
