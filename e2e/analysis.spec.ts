import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { SAMPLE_CLIP } from '../apps/server/test/analyses.ts';
import { drawnClip } from '../packages/engine/test-support/drawn-shooter/index.ts';
import {
  criterionRows,
  chooseClip,
  inspectScreen,
  playerWithToken,
  sendClip,
  shotCards,
  shownText,
  stage,
  videoState,
} from './support/analysis.ts';
import { expect, test } from './support/fixtures.ts';
import { button, figure } from './support/controls.ts';

test.use({ serverOptions: { worker: true } });

const ENGINE = { timeout: 90_000 };

async function latestAnalysis(user: { get: (path: string) => Promise<{ body: any }> }) {
  const { id } = (await user.get('/analyses')).body.items[0];
  const analysis = (await user.get(`/analyses/${id}`)).body;
  return { ...analysis, statuses: analysis.statusHistory.map(({ status }: any) => status) };
}

/** Written to a pipe as a live stream, a WebM has neither a length nor an index, like a browser's own recording. */
function asLiveRecording(clip: string): Buffer {
  const encoding = '-c:v libvpx -deadline realtime -cpu-used 8 -b:v 3M -live 1 -f webm -'.split(' ');
  return execFileSync('ffmpeg', ['-v', 'error', '-i', clip, ...encoding], { maxBuffer: 2 ** 26 });
}

/** Of the video's pixels that lie under the middle of the overlay's ring, the share that has the drawn ball's orange. */
function orangeUnderRing(page: Page) {
  return stage(page).evaluate((element) => {
    const video = element.querySelector('video')!;
    const [shown, ring] = [video, element.querySelector('[data-testid=ball]')!].map((part) =>
      part.getBoundingClientRect(),
    );
    const scale = video.videoWidth / shown!.width;
    const [x, y] = [ring!.x + ring!.width / 4 - shown!.x, ring!.y + ring!.height / 4 - shown!.y];
    const side = (ring!.width / 2) * scale;
    const patch = new OffscreenCanvas(8, 8).getContext('2d')!;
    patch.drawImage(video, x * scale, (y * video.videoHeight) / shown!.height, side, side, 0, 0, 8, 8);
    const { data } = patch.getImageData(0, 0, 8, 8);
    const pixels = Array.from({ length: 64 }, (_, index) => data.subarray(index * 4));
    return pixels.filter(([red, green, blue]) => red! > 1.6 * green! && red! > 3 * blue!).length / 64;
  });
}

/** In flight the ball moves about its own radius each frame, so the ring misses if place or time is off. */
async function expectRingOnBall(page: Page) {
  for (let frame = 0; frame < 3; frame++) await button(page, 'Next frame').click();
  for (const zoomed of [true, false]) {
    await page.getByRole('switch', { name: 'Zoom in on the shooter' }).setChecked(zoomed);
    await expect.poll(async () => (await videoState(page)).ready && orangeUnderRing(page)).toBeGreaterThan(0.6);
  }
}

test('acceptance 5: a token turns an 8 s clip into 18 scores, with the overlay on the landscape video', async ({
  server,
  phone,
  page,
}) => {
  const user = await playerWithToken(server);
  await phone.signIn(user);
  await button(page, 'New analysis').click();
  await expect(shownText(page, 'Side view')).toBeVisible();
  await inspectScreen(page, 'new-analysis');

  await chooseClip(page, SAMPLE_CLIP);
  await expect(shownText(page, 'Uses 1 token. You have 1 token.')).toBeVisible();
  await inspectScreen(page, 'confirm-clip');
  await button(page, 'Analyse shot').click();
  await expect(criterionRows(page)).toHaveCount(18, ENGINE);

  const analysis = await latestAnalysis(user);
  expect(analysis.statuses).toEqual(['uploading', 'queued', 'processing', 'done']);
  await expect(figure(page, `Form score: ${analysis.overallScore} out of 100`)).toBeVisible();
  await expect(criterionRows(page).nth(2)).toContainText(analysis.criteria[2].note);
  await expectRingOnBall(page);

  await button(page, 'Back').click();
  await expect(figure(page, 'Tokens: 0')).toBeVisible();
  await expect(button(page, new RegExp(`^Latest score.* ${analysis.overallScore} .*Top fix: `))).toBeVisible();
  await expect(page.getByRole('group', { name: /^Current streak: 1 week/ })).toBeVisible();
});

test('acceptance 6: a clip with nobody in it fails, and the credit comes back', async ({ server, phone, page }) => {
  const user = await playerWithToken(server);
  await phone.signIn(user, '/new-analysis');
  await sendClip(page, await drawnClip({ camera: { width: 640, height: 360 }, scene: { action: 'nobody' } }));

  await expect(page.getByRole('heading', { name: 'Analysis failed' })).toBeVisible(ENGINE);
  const analysis = await latestAnalysis(user);
  expect(analysis.statuses.slice(-2)).toEqual(['failed', 'refunded']);
  await expect(shownText(page, /^No player found$/)).toBeVisible();
  await expect(shownText(page, analysis.errorMessage)).toBeVisible();
  await expect(shownText(page, /^Credit returned$/)).toBeVisible();
  await inspectScreen(page, 'failed');

  await button(page, 'Retake').click();
  await expect(button(page, 'Record a shot')).toBeVisible();
  await button(page, 'Back').click();
  await expect(figure(page, 'Tokens: 1')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shotCards(page)).toHaveAccessibleName(/No player found. Credit returned: Failed/);
});

test('a portrait WebM with no stated length, as a browser records it, is scored with its overlay in place', async ({
  server,
  phone,
  page,
}) => {
  const user = await playerWithToken(server);
  await phone.signIn(user, '/new-analysis');
  const source = await drawnClip({ camera: { width: 540, height: 960, distance: 4 }, scene: { durationSec: 3.5 } });
  const buffer = asLiveRecording(source);
  await chooseClip(page, { name: 'recording.webm', mimeType: 'video/webm', buffer });
  await expect(shownText(page, /^3\.5 s/)).toBeVisible();

  await button(page, 'Analyse shot').click();
  await expect(criterionRows(page)).toHaveCount(18, ENGINE);
  await expectRingOnBall(page);
});
