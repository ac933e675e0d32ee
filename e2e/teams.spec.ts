import type { Page } from '@playwright/test';
import { buyProduct, seedAnalysis } from '../apps/server/test/analyses.ts';
import { createTeam, practice } from '../apps/server/test/teams.ts';
import { button, figure } from './support/controls.ts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';

const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

test('acceptance 9: Assign refuses 3 each for 4 players from a balance of 10', async ({
  server,
  phone,
  page,
  newPhone,
}) => {
  const { team, coach, player } = await createTeam(server, 4);
  await buyProduct(coach, 'team_10', team.id);
  const playerPhone = await newPhone();
  await Promise.all([phone.signIn(coach, `/team/${team.id}`), playerPhone.signIn(player, `/team/${team.id}`)]);
  await expect(figure(page, 'Team balance: 10')).toBeVisible();
  await expect(figure(playerPhone.page, 'Your analyses from this team: 0')).toBeVisible();
  await expect(button(playerPhone.page, 'Assign')).toBeHidden();

  await button(page, 'Assign').click();
  for (const name of ['One', 'Two', 'Three', 'Four']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Analyses each').fill('3');
  await inDialog(page, 'Assign').click();
  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  expect((await coach.get(`/teams/${team.id}`)).body).toMatchObject({ analysisBalance: 10, unusedGrants: 0 });
  await screenshot(page, 'assign');

  await page.getByLabel('Analyses each').fill('2');
  await expect(page.getByRole('alert')).toBeHidden();
  await inDialog(page, 'Assign').click();
  await expect(figure(page, 'Team balance: 2')).toBeVisible();
  await expect(figure(playerPhone.page, 'Your analyses from this team: 2')).toBeVisible();

  await button(playerPhone.page, 'Leave team').click();
  await inDialog(playerPhone.page, 'Leave').click();
  await expect(playerPhone.page.getByText('No teams yet')).toBeVisible();
  await expect(figure(page, 'Team balance: 4')).toBeVisible();
});

test('acceptance 10: the coach sees a Going arrive, and RSVP closes at the start', async ({
  server,
  phone,
  page,
  newPhone,
}) => {
  const playerPhone = await newPhone({ timezoneId: 'America/New_York' });
  for (const device of [phone, playerPhone]) await device.setTime('2027-03-01T17:50:00Z');
  const { team, path, coach, player } = await createTeam(server);
  const schedule = `/team/${team.id}?tab=schedule`;
  await Promise.all([phone.signIn(coach, schedule), playerPhone.signIn(player, schedule)]);

  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Shooting practice');
  await page.getByLabel('Start date').fill('2027-03-01');
  await page.getByLabel('Location').fill('Main gym');
  await screenshot(page, 'event-sheet');
  await inDialog(page, 'Save').click();

  const [coachCard, playerCard] = [page, playerPhone.page].map((each) => figure(each, 'Shooting practice'));
  await expect(coachCard!).toContainText(/6:00\sPM – 7:30\sPM/);
  await expect(playerCard!).toContainText(/1:00\sPM – 2:30\sPM/);
  await expect(coachCard!).toContainText('0 going');
  const going = playerCard!.getByRole('radio', { name: 'Going', exact: true });
  await going.click();
  await expect(going).toBeChecked();
  await expect(coachCard!).toContainText('1 going');
  await expect(coachCard!).toContainText('Going: Player One');

  await playerPhone.setTime('2027-03-01T18:00:01Z');
  await expect(going).toBeDisabled();

  // The coach's phone still says 17:50, and follows the server's clock from its next fetch.
  const game = await coach.post(`${path}/events`, { ...practice(server, 24 * 60), title: 'Away game', kind: 'game' });
  await expect(coachCard!.getByRole('radio', { name: 'Maybe' })).toBeDisabled();

  await button(page, 'Edit Away game').click();
  await page.getByLabel('Location').fill('North court');
  await coach.patch(`${path}/events/${game.body.id}`, { kind: 'other' });
  await inDialog(page, 'Save').click();
  await expect(figure(playerPhone.page, 'Away game')).toContainText(/Other.*North court/);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Edit Away game').click();
  await page.getByLabel('Location').fill('Court flooded');
  await inDialog(page, 'Cancel event').click();
  await inDialog(page, 'Cancel it').click();
  await expect(figure(playerPhone.page, 'Away game').getByText('Away game')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(figure(playerPhone.page, 'Away game')).toContainText('Court flooded');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'schedule');
});

test('a coach creates a team, and a player joins by its code and is removed', async ({
  server,
  phone,
  page,
  newPhone,
}) => {
  const playerPhone = await newPhone();
  const coach = await server.signUp({ displayName: 'Coach A' });
  await phone.signIn(coach, '/teams');
  await playerPhone.signIn(await server.signUp(), '/teams');
  await button(page, 'Create team').waitFor();
  await screenshot(page, 'teams-empty');
  await button(page, 'Create team').click();
  await page.getByLabel('Team name').fill('Under 14');
  await test.step('a second try after a lost reply makes no second team', async () => {
    await page.route('**/teams', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await inDialog(page, 'Create').click();
    await expect(page.getByRole('alert')).toContainText("You're offline");
    await inDialog(page, 'Create').click();
    await expect(button(page, 'Invite')).toBeVisible();
    expect((await coach.get('/teams')).body.items).toHaveLength(1);
  });
  await button(page, 'Invite').click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();
  await screenshot(page, 'invite');
  await inDialog(page, 'Close').click();

  async function join() {
    await button(playerPhone.page, 'Join team').click();
    await playerPhone.page.getByLabel('Team code').fill(` ${code.toLowerCase()}`);
    await inDialog(playerPhone.page, 'Join').click();
  }
  await join();
  await expect(figure(playerPhone.page, 'Your analyses from this team: 0')).toBeVisible();

  await button(page, /^Player One/).click();
  await screenshot(page, 'member');
  await inDialog(page, 'Remove from team').click();
  await inDialog(page, 'Remove').click();
  await expect(playerPhone.page.getByText('You are not on this team')).toBeVisible();
  await button(playerPhone.page, 'See my teams').click();
  await join();
  await expect(playerPhone.page.getByRole('alert')).toContainText('No team has that code');
});

test('the roster and both leaderboards show the last 30 days', async ({ server, phone, page }) => {
  const { team, coach, players } = await createTeam(server, 4);
  await players[3]!.patch('/me', { displayName: 'Player Four With A Very Long Name Indeed' });
  for (const [index, scores] of [[62, 71], [80, 71], [80], []].entries()) {
    for (const overallScore of scores) await seedAnalysis(server, players[index]!, { overallScore });
  }
  await phone.signIn(coach, '/teams');
  await button(page, /^Under 14/).waitFor();
  await screenshot(page, 'teams');
  await button(page, /^Under 14/).click();
  await expect(page).toHaveURL(new RegExp(team.id));
  await expect(button(page, /^Player One.*Last score 71, change \+9/)).toBeVisible();
  await expect(button(page, /^Player Three.*Last score 80, change none/)).toContainText('–');
  await expectAccessible(page);
  await screenshot(page, 'roster');

  const board = () =>
    page.getByRole('group', { name: /^Rank \d/ }).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect.poll(board).toEqual(['Rank 1, Player Three, 80', 'Rank 1, Player Two, 80', 'Rank 3, Player One, 71']);
  await page.getByRole('radio', { name: 'Improvement' }).click();
  await expect.poll(board).toEqual(['Rank 1, Player One, +9', 'Rank 2, Player Two, −9']);
  await screenshot(page, 'leaderboard');
});

test('a last coach is told what would be lost, and can hand the team over', async ({ server, phone, page }) => {
  const { team, path, coach, player } = await createTeam(server);
  await buyProduct(coach, 'team_10', team.id);
  await coach.post(`${path}/assign`, { userIds: [player.id], count: 3 });
  const loss = /balance of 7 analyses, 3 assigned but not yet used/;

  await phone.signIn(coach, `/team/${team.id}`);
  await button(page, 'Leave team').click();
  await expect(page.getByRole('dialog', { name: 'You are the only coach' })).toContainText(loss);
  await screenshot(page, 'last-coach');

  await phone.open('/settings/delete-account');
  await expect(page.getByText(loss)).toBeVisible();
  await button(page, 'Make someone a coach instead').click();
  await screenshot(page, 'delete-account');
  await button(page, /^Player One/).click();
  await inDialog(page, 'Make coach').click();
  await expect(page.getByText(loss)).toBeHidden();

  await phone.open(`/team/${team.id}`);
  await button(page, 'Delete team').click();
  await inDialog(page, 'Delete for good').click();
  await expect(page.getByText('No teams yet')).toBeVisible();
  expect((await player.get(path)).status).toBe(404);
});
