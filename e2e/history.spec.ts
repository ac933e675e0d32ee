import type { Page } from '@playwright/test';
import { CRITERION_LABELS, signedChange, type ScoredShot } from '@shot-analysis/core';
import { analyses } from '../apps/server/src/analyses/tables.ts';
import { seedAnalysis, shotScoring } from '../apps/server/test/analyses.ts';
import {
  criterionRows,
  expectVideoAt,
  inspectScreen,
  savedFiles,
  shotCards,
  shownText,
  videoState,
} from './support/analysis.ts';
import { expect, test } from './support/fixtures.ts';
import { button, figure } from './support/controls.ts';

const NOW = '2027-03-20T12:00:00Z';
const on = (day: string) => `2027-${day}T10:00:00Z`;

function hiding(criterion: string, shot: ScoredShot): ScoredShot {
  const unseen = { confidence: 'not_seen', evidence: null } as const;
  return { ...shot, criteria: shot.criteria.map((row) => (row.criterion === criterion ? { ...row, ...unseen } : row)) };
}

async function choose(page: Page, menu: RegExp, option: string) {
  await button(page, menu).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('acceptance 11: Compare shows +9 from 62 to 71, the change in each criterion, and both videos at release', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  const older = shotScoring(62);
  const scored = hiding('stance_width', shotScoring(71));
  const newer: ScoredShot = { ...scored, view: 'oblique', phases: { ...scored.phases, release: 3 } };
  await phone.setTime(NOW);
  await seedAnalysis(server, user, { shot: older, at: on('03-01') });
  await seedAnalysis(server, user, { shot: newer, at: on('03-08') });
  await phone.signIn(user, '/history');

  await button(page, 'Compare two shots').click();
  await page.getByRole('checkbox', { name: /71 out of/ }).click();
  await inspectScreen(page, 'history-choosing');
  await page.getByRole('checkbox', { name: /62 out of/ }).click();

  await expect(figure(page, 'Overall: up 9')).toContainText('+9');
  const rows = page.getByRole('list', { name: 'Change by criterion' }).getByRole('listitem');
  await expect(rows).toHaveText(
    newer.criteria.map(({ criterion, score, confidence }, index) => {
      const before = older.criteria[index]!;
      const isSeen = confidence !== 'not_seen' && before.confidence !== 'not_seen';
      const figures = isSeen
        ? `${before.score}${signedChange(score - before.score).replace('+', '\\+')}${score}`
        : 'Not seen\\d*–+';
      return new RegExp(`^${CRITERION_LABELS[criterion]}.*${figures}$`);
    }),
  );
  await expect(shownText(page, 'The camera view differs')).toBeVisible();
  await inspectScreen(page, 'compare');

  const [left, right] = ['Video of the older shot', 'Video of the newer shot'];
  await expectVideoAt(page, older.phases.release, left);
  await expectVideoAt(page, 3, right);
  await button(page, 'Play').click();
  await expect.poll(() => videoState(page, right)).toMatchObject({ paused: false, ready: true });
  await expect.poll(() => videoState(page, left)).toMatchObject({ paused: false, ready: true });
  await button(page, 'Pause').click();
  await expectVideoAt(page, (await videoState(page, left)).sec - older.phases.release + 3, right);
});

test('History lists the newest first, filters by date, and charts what was seen', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await phone.setTime(NOW);
  await seedAnalysis(server, user, { overallScore: 55, at: on('01-10') });
  const middle = await seedAnalysis(server, user, { shot: hiding('arc', shotScoring(64)), at: on('03-01') });
  await seedAnalysis(server, user, { shot: { ...shotScoring(78), topFixes: ['knee_bend'] }, at: on('03-18') });
  await phone.signIn(user);
  await expect(button(page, /^Latest score · Mar 18 78 \+14 Top fix: Knee bend/)).toBeVisible();
  await inspectScreen(page, 'home');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shotCards(page)).toContainText([/Mar 18.*78/, /Mar 1.*64/, /Jan 10.*55/]);
  await expect(shotCards(page).locator('img')).toHaveCount(3);
  await inspectScreen(page, 'history');

  const chart = button(page, /^Overall score over 3 shots: from 55 on Jan 10 to 78 on Mar 18/);
  await chart.click({ position: { x: 195, y: 90 } });
  await expect(page).toHaveURL(new RegExp(middle));
  await button(page, 'Back').click();
  await choose(page, /^Chart/, 'Arc');
  await expect(button(page, /^Arc over 2 shots/)).toBeVisible();

  await choose(page, /^Dates/, 'Last 30 days');
  await expect(shotCards(page)).toHaveCount(2);
  await choose(page, /^Dates/, 'Choose dates…');
  await page.getByLabel('Last day').fill('2027-01-10');
  await expect(shownText(page, 'cannot be before the first')).toBeVisible();
  await page.getByLabel('First day').fill('2027-01-10');
  await button(page, 'Show shots').click();
  await expect(shotCards(page)).toContainText([/Jan 10.*55/]);
  await expect(shotCards(page)).toHaveCount(1);
});

test('History, results and a watched video open after a restart with no server, and go at sign-out', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await phone.setTime(NOW);
  const unopened = await seedAnalysis(server, user, { overallScore: 62, at: on('03-01') });
  const watched = await seedAnalysis(server, user, { overallScore: 71, at: on('03-18') });
  await phone.signIn(user, '/history');
  await shotCards(page).first().click();
  const expected = [`${watched}.mp4`, `${watched}.jpg`, `${watched}.json`, `${unopened}.jpg`, `${unopened}.json`];
  await expect.poll(() => savedFiles(page)).toEqual(expected.sort());
  await phone.waitForCache('thumbnail');

  await phone.cutServer();
  await phone.open('/history');
  await expect(shownText(page, "You're offline")).toBeVisible();
  await expect(shotCards(page).locator('img')).toHaveCount(2);
  await shotCards(page).first().click();
  await expect(criterionRows(page)).toHaveCount(18);
  await expectVideoAt(page, shotScoring(71).phases.release);
  await button(page, 'Back').click();
  await shotCards(page).last().click();
  await expect(figure(page, 'Form score: 62 out of 100')).toBeVisible();
  await expect(shownText(page, 'The video is not on this device')).toBeVisible();
  await button(page, 'Back').click();
  await choose(page, /^Dates/, 'Last 7 days');
  await expect(shotCards(page)).toHaveCount(1);

  await phone.open('/settings');
  const { accessToken } = await page.evaluate(() => JSON.parse(localStorage.tokens));
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedFiles(page)).toEqual([]);

  await test.step('the server hears of the sign-out once it is back', async () => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const sessionStatus = async () => (await fetch(`${server.url}/me`, { headers })).status;
    expect(await sessionStatus()).toBe(200);
    await phone.restoreServer();
    await phone.restart();
    await expect.poll(sessionStatus).toBe(401);
  });
});

test('History pages through 1,000 analyses and keeps only a few screens of them drawn', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await seedAnalysis(server, user, { overallScore: 11, at: '2020-01-01T10:00:00Z' });
  const [{ id, ...oldest }] = (await server.services.db.select().from(analyses)) as [typeof analyses.$inferSelect];
  const later = Array.from({ length: 999 }, (_, index) => ({
    ...oldest,
    thumbKey: null,
    videoKey: null,
    overallScore: 50 + (index % 40),
    createdAt: new Date(oldest.createdAt.getTime() + (index + 1) * 86_400_000),
  }));
  await server.services.db.insert(analyses).values(later);
  await phone.signIn(user, '/history');
  await expect(shownText(page, 'Your newest 200 shots')).toBeVisible();

  const cards = page.locator('[aria-label^="Shot of "]');
  const list = await cards.first().evaluateHandle((card) => card.closest('[tabindex="0"]:not(button)')!);
  let mostDrawn = 0;
  await expect(async () => {
    // An uneven step comes to rest on rows and between them alike.
    await list.evaluate((element) => (element.scrollTop += 997));
    mostDrawn = Math.max(mostDrawn, await cards.count());
    expect(await cards.last().getAttribute('aria-label')).toContain('11 out of 100');
  }).toPass({ intervals: [20], timeout: 90_000 });
  expect(mostDrawn).toBeLessThan(150);
});
