import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { analyses } from '../apps/server/src/analyses/tables.ts';
import { finishAnalysis } from '../apps/server/src/analyses/settle.ts';
import { buyProduct, SAMPLE_CLIP, shotScoring, storeSampleMedia, uploadClip } from '../apps/server/test/analyses.ts';
import type { TestServer } from '../apps/server/test/test-server.ts';
import { drawnClip } from '../packages/engine/test-support/drawn-shooter/index.ts';
import {
  chooseClip,
  inspectScreen,
  playerWithToken,
  savedFiles,
  sendClip,
  shotCards,
  shownText,
} from './support/analysis.ts';
import { expect, test } from './support/fixtures.ts';
import { button, buyButton, figure } from './support/controls.ts';

const MEGABYTE = 1024 * 1024;
const analysing = (page: Page) => page.getByRole('heading', { name: 'Analysing' });
const storedAnalyses = (server: TestServer) => server.services.db.select().from(analyses);

/** The sample clip, padded with an empty box so that it goes up in four parts. */
async function longUpload() {
  const clip = await readFile(SAMPLE_CLIP);
  const padding = Buffer.alloc(4 * MEGABYTE - clip.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return { name: 'shot.mp4', mimeType: 'video/mp4', buffer: Buffer.concat([clip, padding]) };
}

/** Notes the megabyte at which each part that gets through starts. Parts from `cutAt` on are lost. */
async function watchParts(page: Page, cutAt: number) {
  const line = { cutAt, delivered: [] as number[] };
  await page.route('**/upload', (route) => {
    const start = Number(/\d+/.exec(route.request().headers()['content-range'] ?? '')?.[0]) / MEGABYTE;
    if (start >= line.cutAt) return route.abort('connectionreset');
    if (route.request().method() === 'PUT') line.delivered.push(start);
    return route.fallback();
  });
  return line;
}

test('acceptance 7: a 20 s clip is refused before any upload, as are a short one and a file that is no video', async ({
  server,
  phone,
  page,
}) => {
  await phone.signIn(await playerWithToken(server), '/new-analysis');
  const tiny = { width: 160, height: 90, fps: 10 };
  const long = await drawnClip({ camera: tiny, scene: { durationSec: 20 } });

  await chooseClip(page, long);
  await expect(shownText(page, 'This clip is 20 s. Clips must be 3–15 seconds long.')).toBeVisible();
  await inspectScreen(page, 'too-long');
  await chooseClip(page, await drawnClip({ camera: tiny, scene: { durationSec: 2 } }));
  await expect(shownText(page, 'This clip is 2 s.')).toBeVisible();
  await chooseClip(page, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video '.repeat(9)) });
  await expect(shownText(page, 'could not be read as a video')).toBeVisible();

  // The length is known even in a codec that the browser cannot open.
  const unplayable = test.info().outputPath('shot.mov');
  execFileSync('ffmpeg', ['-v', 'error', '-i', long, '-c:v', 'mjpeg', unplayable]);
  await chooseClip(page, unplayable);
  await expect(shownText(page, 'This clip is 20 s.')).toBeVisible();
  expect(await storedAnalyses(server)).toEqual([]);
});

test('an upload goes on from where it stopped, after a cut and after a restart', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await buyProduct(user, 'player_monthly');
  await buyProduct(user, 'tokens_3');
  const line = await watchParts(page, 1);
  await phone.signIn(user, '/new-analysis');
  await chooseClip(page, await longUpload());
  await expect(page.getByRole('radio', { name: /^Plan/ })).toBeChecked();
  await page.getByRole('radio', { name: /^Token/ }).click();
  await button(page, 'Analyse shot').click();
  await expect(page.getByRole('progressbar', { name: /Upload/ })).toHaveAttribute('aria-valuenow', '25');

  await phone.setOffline(true);
  await expect(shownText(page, 'Upload paused')).toBeVisible();
  await inspectScreen(page, 'upload-paused');
  line.cutAt = 2;
  await phone.setOffline(false);
  await expect(page.getByRole('progressbar', { name: /Upload/ })).toHaveAttribute('aria-valuenow', '50');

  await page.goto('about:blank');
  line.cutAt = Infinity;
  await phone.open('/new-analysis');
  await expect(analysing(page)).toBeVisible();
  expect(line.delivered).toEqual([0, 1, 2, 3]);
  expect(await storedAnalyses(server)).toMatchObject([{ status: 'queued', creditSource: 'token' }]);
  expect((await user.get('/me/credits')).body).toMatchObject({ tokenBalance: 2, weekLeft: 2 });
  expect(await savedFiles(page)).toEqual([]);
});

test('cancelling spends nothing and keeps the clip, which cannot be sent offline', async ({ server, phone, page }) => {
  const user = await playerWithToken(server);
  const line = await watchParts(page, 1);
  await phone.signIn(user, '/new-analysis');
  await chooseClip(page, await longUpload());
  // Each of these two buttons takes the other's place, and must not take a second tap.
  await button(page, 'Analyse shot').dblclick();
  await expect.poll(() => line.delivered).toEqual([0]);
  await button(page, 'Cancel upload').dblclick();
  await expect.poll(() => storedAnalyses(server)).toEqual([]);
  expect((await user.get('/me/credits')).body.tokenBalance).toBe(1);

  await phone.setOffline(true);
  await expect(shownText(page, "You're offline").last()).toBeVisible();
  await expect(button(page, 'Analyse shot')).toBeDisabled();
  await button(page, 'Remove clip').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Record a shot')).toBeVisible();
  await expect.poll(() => savedFiles(page)).toEqual([]);
});

test('a clip whose credit went meanwhile waits through a purchase, and is not uploaded twice', async ({
  server,
  phone,
  page,
}) => {
  const user = await playerWithToken(server);
  const line = await watchParts(page, Infinity);
  await phone.signIn(user, '/new-analysis');
  await chooseClip(page, SAMPLE_CLIP);
  await expect(button(page, 'Analyse shot')).toBeEnabled();
  await user.post(`/analyses/${await uploadClip(user)}/confirm`, {});

  await button(page, 'Analyse shot').click();
  await expect(page).toHaveURL(/\/shop/);
  await buyButton(page, '1 token').click();
  await button(page, 'Analyse shot').click();
  await expect(analysing(page)).toBeVisible();
  expect(line.delivered).toEqual([0]);
});

for (const notified of [true, false]) {
  test(`a player who leaves during Processing ${notified ? 'is told of the result' : 'finds it in History with notifications off'}`, async ({
    server,
    phone,
    page,
  }) => {
    const user = await playerWithToken(server);
    const preferences = JSON.stringify({ state: { notifications: { results: notified } }, version: 0 });
    await page.addInitScript((stored) => localStorage.setItem('preferences', stored), preferences);
    await phone.signIn(user, '/new-analysis');
    await sendClip(page, SAMPLE_CLIP);
    await expect(page.getByRole('listitem', { name: 'Queued: now' })).toBeVisible();
    await server.services.db.update(analyses).set({ status: 'processing' });
    await expect(page.getByRole('listitem', { name: 'Processing: now' })).toBeVisible();
    if (notified) await inspectScreen(page, 'processing');

    await button(page, 'Back to Home').click();
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(shotCards(page)).toHaveAccessibleName(/Processing/);
    const [running] = await storedAnalyses(server);
    await finishAnalysis(server.services, running!, shotScoring(71), await storeSampleMedia(server.services));
    await expect(shotCards(page)).toHaveAccessibleName(/71 out of 100/);

    await expect(shownText(page, 'Your result is ready')).toHaveCount(notified ? 1 : 0);
    await (notified ? button(page, 'Open') : shotCards(page)).click();
    await expect(figure(page, 'Form score: 71 out of 100')).toBeVisible();
  });
}
