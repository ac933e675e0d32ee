import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { ScoredShot } from '@shot-analysis/core';
import { seedAnalysis, shotScoring } from '../apps/server/test/analyses.ts';
import {
  criterionRows,
  enlargeText,
  expectVideoAt,
  inspectScreen,
  savedFiles,
  shotCards,
  shownText,
  stage,
  videoState,
} from './support/analysis.ts';
import { expect, screenshot, test } from './support/fixtures.ts';
import { button, figure } from './support/controls.ts';

const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', { name });

/** A shot with a row of each kind. */
function mixedShot(): ScoredShot {
  const shot = shotScoring(71);
  const length = {
    label: 'Wrist height at release',
    atSec: 4.2,
    value: 1,
    unit: 'stature',
    target: { min: 1.1, max: null },
  };
  const changes: Record<string, object> = {
    stance_width: { score: 7, confidence: 'not_seen', evidence: null },
    guide_hand: { score: 6, confidence: 'estimated' },
    release_height: { score: 3, confidence: 'measured', evidence: length },
    arc: { score: 9, confidence: 'measured' },
  };
  const criteria = shot.criteria.map((row) => ({ ...row, ...changes[row.criterion] }));
  return {
    ...shot,
    criteria,
    topFixes: ['release_height', 'knee_bend'],
    remarks: ['The clearer of two shots was scored.'],
  };
}

test('the video loops, slows, steps and jumps to each phase, and its overlay can be switched off', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  const { phases } = shotScoring(70);
  await phone.signIn(user, `/result/${await seedAnalysis(server, user)}`);
  await expectVideoAt(page, phases.release);

  for (const [name, sec] of Object.entries({
    load: phases.load,
    set: phases.set,
    landing: phases.land,
    release: phases.release,
  })) {
    await button(page, `Jump to ${name}`).click();
    await expectVideoAt(page, sec!);
  }
  const { sec } = await videoState(page);
  await button(page, 'Previous frame').click();
  expect((await videoState(page)).sec).toBeCloseTo(sec - 1 / 30, 3);

  await expect(stage(page).getByTestId('rightKnee')).toBeVisible();
  await toggle(page, 'Skeleton').click();
  await expect(stage(page).getByTestId('rightKnee')).toHaveCount(0);
  await expect(stage(page).getByTestId('ball-path')).toBeVisible();
  await toggle(page, 'Ball path').click();
  await expect(stage(page).locator('path, circle')).toHaveCount(0);

  const timeline = page.getByRole('slider');
  async function playFromNearTheEnd() {
    await timeline.click({ position: { x: (await timeline.boundingBox())!.width - 16, y: 22 } });
    await expect.poll(() => videoState(page)).toMatchObject({ ready: true, paused: true });
    expect((await videoState(page)).sec).toBeGreaterThan(7.5);
    await button(page, 'Play').click();
  }
  await toggle(page, '0.5× speed').click();
  await playFromNearTheEnd();
  await expect.poll(async () => (await videoState(page)).sec).toBeLessThan(7);
  await expect.poll(() => videoState(page)).toMatchObject({ rate: 0.5, paused: false, ready: true });
  await toggle(page, 'Loop').click();
  await playFromNearTheEnd();
  await expectVideoAt(page, 8);
  await expect(button(page, 'Play')).toBeVisible();
});

test('a video that is slow to save plays from the server', async ({ server, phone, page }) => {
  const user = await server.signUp();
  const id = await seedAnalysis(server, user);
  const { videoUrl } = (await user.get(`/analyses/${id}`)).body;
  const videoPath = new URL(videoUrl, server.url).pathname;
  // The app's own download is never answered. The player's requests are.
  await page.route(
    (url) => url.pathname === videoPath,
    (route) => route.request().resourceType() === 'media' && route.continue(),
  );
  await phone.signIn(user, `/result/${id}`);
  await expectVideoAt(page, shotScoring(70).phases.release);
  await expect(stage(page).locator('video')).toHaveAttribute('src', /^http/);
});

test('a result leads with its score and fixes, labels what was not measured, and opens a row on its drill', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  const shot = mixedShot();
  await seedAnalysis(server, user, { overallScore: 62, at: new Date(Date.now() - 86_400_000) });
  await phone.signIn(user, `/result/${await seedAnalysis(server, user, { shot })}`);
  const row = (name: string) => criterionRows(page).filter({ has: page.getByText(name, { exact: true }) });

  await expect(figure(page, 'Form score: 71 out of 100, up 9 from your last shot')).toBeVisible();
  await expect(shownText(page, 'Personal best')).toBeVisible();
  await expect(shownText(page, shot.remarks[0]!)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Top fixes' }).getByRole('listitem')).toContainText([
    'Release height',
    'Knee bend',
  ]);
  await expect(row('Stance width').getByText('Not seen', { exact: true })).toHaveCSS('color', 'rgb(85, 85, 85)');
  await expect(row('Stance width').getByText('7/10')).toHaveCSS('color', 'rgb(85, 85, 85)');
  await expect(row('Guide hand').getByText('Close · Estimated')).toHaveCSS('color', 'rgb(138, 90, 0)');
  await expect(row('Release height').getByText('Fix', { exact: true })).toHaveCSS('color', 'rgb(204, 0, 0)');
  await expect(row('Arc').getByText('Good', { exact: true })).toHaveCSS('color', 'rgb(23, 112, 46)');
  await screenshot(page, 'result');

  const opened = row('Release height');
  const drill = shot.criteria.find(({ criterion }) => criterion === 'release_height')!.drillSteps;
  await opened.getByRole('button').click();
  await expect(opened).toContainText(drill.setUp);
  await expect(opened).toContainText('71 inTarget: 78 in or moreAssumes a height of 5 ft 11 in.');
  await expectVideoAt(page, 4.2);
  await expectVideoAt(page, 4.2, 'The frame that was measured');
  await expect(stage(page, 'The frame that was measured')).toBeInViewport();
  await inspectScreen(page, 'result-row');

  await user.patch('/me', { heightCm: 160 });
  await page.evaluate(() => localStorage.setItem('preferences', '{"state":{"units":"metric"},"version":0}'));
  await phone.restart();
  await opened.getByRole('button').click();
  await expect(opened).toContainText('160 cmTarget: 176 cm or moreDrill');
  await button(page, 'Log this drill').click();
  await expect(page.getByRole('dialog', { name: 'Log training' }).getByLabel(/Notes/)).toHaveValue(drill.name);
});

test('a result breaks no word at 320 points with the largest text', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await seedAnalysis(server, user, { overallScore: 62, at: new Date(Date.now() - 86_400_000) });
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(user, `/result/${await seedAnalysis(server, user, { shot: mixedShot() })}`);
  await criterionRows(page).nth(12).getByRole('button').click();
  await expect(shownText(page, 'Target:')).toBeVisible();
  await enlargeText(page);

  const brokenWords = await page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.textContent!.matchAll(/[a-z]+/gi)) {
        const range = document.createRange();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (range.getClientRects().length > 1) broken.push(word);
      }
    }
    return broken;
  });
  expect(brokenWords).toEqual([]);
});

test('a shared picture holds the name and a frame only when asked, and Delete asks first', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp({ displayName: 'Player One' });
  const id = await seedAnalysis(server, user, { shot: mixedShot() });
  await phone.signIn(user, '/history');
  await shotCards(page).click();
  await expect.poll(() => savedFiles(page)).toEqual([`${id}.jpg`, `${id}.json`, `${id}.mp4`]);

  await button(page, 'Share').click();
  const picture = figure(page, 'Picture to share');
  await expect(picture).toContainText(/71.*Release height.*Knee bend/);
  await expect(picture).not.toContainText('Player One');
  await expect(picture.locator('img')).toHaveCount(0);
  await toggle(page, 'Show my name').click();
  await toggle(page, /^Show a frame/).click();
  await expect(picture).toContainText('Player One');
  await expect(picture.locator('img')).toHaveCount(1);
  await inspectScreen(page, 'share');
  const saving = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const image = await readFile(await (await saving).path());
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(20)).toBeGreaterThan(400);
  await button(page, 'Close').click();

  await button(page, 'Delete analysis').click();
  await expect(page.getByRole('dialog', { name: 'Delete this analysis?' })).toContainText('is not returned');
  await button(page, 'Cancel').click();
  expect((await user.get(`/analyses/${id}`)).status).toBe(200);
  await button(page, 'Delete analysis').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'No shots yet')).toBeVisible();
  expect((await user.get(`/analyses/${id}`)).status).toBe(404);
  expect(await savedFiles(page)).toEqual([]);

  await phone.open(`/result/${id}`);
  await expect(shownText(page, 'No result here')).toBeVisible();
});

test('a player with no shots opens the sample from Home', async ({ server, phone, page }) => {
  await phone.signIn(await server.signUp());
  await expect(button(page, 'See a sample result')).toBeVisible();
  await inspectScreen(page, 'home-empty');
  await button(page, 'See a sample result').click();

  await expect(shownText(page, 'This is a sample')).toBeVisible();
  await expect(criterionRows(page)).toHaveCount(18);
  await expect.poll(() => videoState(page)).toMatchObject({ ready: true });
  await expect(button(page, /Share|Delete/)).toHaveCount(0);
  await screenshot(page, 'sample');
  await button(page, 'Analyse my shot').click();
  await expect(shownText(page, 'No analyses left')).toBeVisible();
});
