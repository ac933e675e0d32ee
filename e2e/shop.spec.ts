import type { Page } from '@playwright/test';
import { failAnalysis } from '../apps/server/src/analyses/settle.ts';
import { buyProduct } from '../apps/server/test/analyses.ts';
import { succeeded } from '../apps/server/test/api-client.ts';
import { spendCredits } from '../apps/server/test/credits.ts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { button, buyButton, figure } from './support/controls.ts';

const notice = (page: Page) => page.getByRole('status');
const yourPlan = (page: Page) => figure(page, 'Your plan');

async function tellStore(page: Page, answer: string) {
  await page.getByRole('radio', { name: answer }).click();
  await expect(page.getByRole('radio', { name: answer })).toBeChecked();
}

test('tokens: prices, a double tap, cancelled, refused, restore and offline', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await phone.signIn(user, '/shop');
  await expect(page.getByText('no money is charged')).toBeVisible();
  await expect(figure(page, 'Player plan')).toContainText(/2 analyses a week.*Up to 6 a month, no rollover.*\$9\.99/);
  await expect(figure(page, 'Pro plan')).toContainText(/5 analyses a week.*Up to 15 a month, no rollover.*\$19\.99/);
  await expect(page.getByText('$2.50 per analysis')).toBeVisible();
  await expect(page.getByText('Team packs')).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'shop');

  await buyButton(page, '3 tokens').dblclick({ delay: 80 });
  await expect(figure(page, 'Tokens: 3')).toBeVisible();
  await screenshot(page, 'shop-bought');

  await tellStore(page, 'Cancel');
  await screenshot(page, 'shop-foot');
  await buyButton(page, '1 token').click();
  await expect(notice(page)).toContainText('Purchase cancelled. Nothing was charged.');
  await tellStore(page, 'Refuse');
  await buyButton(page, '1 token').click();
  await expect(notice(page)).toContainText('The store refused the payment. Nothing was charged.');
  await button(page, 'Dismiss').click();
  await button(page, 'Restore purchases').click();
  await expect(notice(page)).toContainText('Your purchases are up to date.');
  expect((await user.get('/me/credits')).body.tokenBalance).toBe(3);

  await phone.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(buyButton(page, '1 token')).toBeDisabled();
  await expect(button(page, 'Restore purchases')).toBeDisabled();
  await expect(figure(page, 'Tokens: 3')).toBeVisible();
});

test('a plan: upgrade, downgrade, cancel, resume, grace, renewal and expiry', async ({ server, phone, page }) => {
  await phone.setTime('2027-03-01T10:00:00Z');
  await phone.signIn(await server.signUp(), '/shop');
  await button(page, 'Get Player').click();
  await expect(yourPlan(page)).toContainText(/Player plan.*Active.*Renews on Apr 1, 2027/);
  await button(page, 'Upgrade to Pro').click();
  await expect(figure(page, 'Left this week: 5')).toBeVisible();
  await button(page, 'Switch to Player').click();
  await expect(yourPlan(page)).toContainText(/Pro plan.*Changes to Player on Apr 1, 2027/);
  await screenshot(page, 'shop-downgrade');

  await button(page, 'Cancel plan').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel plan' }).click();
  await expect(yourPlan(page)).toContainText('Cancelled.');
  await button(page, 'Resume plan').click();
  await expect(yourPlan(page)).not.toContainText('Cancelled.');

  await phone.setTime('2027-05-02T10:00:00Z');
  await phone.restart();
  await expect(yourPlan(page)).toContainText(/Player plan.*Active.*Renews on Jun 1, 2027/);

  await tellStore(page, 'Lapse');
  await phone.setTime('2027-06-03T10:00:00Z');
  await phone.restart();
  await expect(yourPlan(page)).toContainText(/Grace period.*full service until Jun 17, 2027/);
  await expect(figure(page, 'Left this week: 2')).toBeVisible();
  await expect(button(page, 'Renew Player')).toBeEnabled();
  await screenshot(page, 'shop-grace');

  await phone.setTime('2027-06-18T10:00:00Z');
  await phone.restart();
  await expect(yourPlan(page)).toContainText(/Expired.*Ended on Jun 1, 2027/);
  await expect(figure(page, 'Left this week: 0')).toBeVisible();
});

test('a purchase whose report or reply is lost arrives after a restart, once', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await phone.signIn(user, '/shop');

  for (const [lost, tokens] of [
    ['report', 3],
    ['reply', 6],
  ] as const) {
    await page.route('**/purchases', async (route) => {
      if (lost === 'reply') await route.fetch();
      await route.abort('connectionreset');
    });
    await buyButton(page, '3 tokens').click();
    await expect(page.getByText('On its way: 3 tokens')).toBeVisible();
    await expect(buyButton(page, '3 tokens')).toBeDisabled();
    await screenshot(page, 'shop-pending');

    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.open('/shop');
    await expect(notice(page)).toContainText('Your purchase has been added.');
    await expect(page.getByText('On its way')).toBeHidden();
    await expect(figure(page, `Tokens: ${tokens}`)).toBeVisible();
  }
  expect((await user.get('/me/credits/history')).body.items).toHaveLength(2);
});

test('a coach buys a pack for a chosen team, and moves one whose team has gone', async ({ server, phone, page }) => {
  const coach = await server.signUp({ displayName: 'Coach A' });
  await succeeded(coach.post('/teams', { name: 'Hawks' }));
  const owls = await succeeded(coach.post('/teams', { name: 'Owls' }));
  await phone.signIn(coach, `/team/${owls.id}`);
  await button(page, 'Assign').click();
  await button(page, 'Buy a team pack').click();
  await expect(button(page, 'Team: Owls')).toBeInViewport();
  await button(page, 'Team: Owls').click();
  await page.getByRole('radio', { name: 'Hawks' }).click();
  await button(page, 'Team: Hawks').click();
  await page.getByRole('radio', { name: 'Owls' }).click();
  await buyButton(page, '10 team analyses').click();
  await expect(page.getByText('Owls has 10 analyses to assign')).toBeVisible();
  await screenshot(page, 'shop-team');

  const deleteTeamFirst: Parameters<Page['route']>[1] = (route) =>
    coach.delete(`/teams/${owls.id}`).then(() => route.continue());
  await page.route('**/purchases', deleteTeamFirst, { times: 1 });
  await buyButton(page, '25 team analyses').click();
  await expect(figure(page, 'Not added: 25 team analyses')).toBeInViewport();
  await screenshot(page, 'shop-not-added');
  await button(page, 'Add to Hawks').click();
  await expect(page.getByText('Hawks has 25 analyses to assign')).toBeVisible();
});

test('credit history shows each purchase, spend and refund', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await phone.signIn(user, '/credit-history');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'Back to Shop').click();

  await buyProduct(user, 'player_monthly');
  await buyProduct(user, 'tokens_3');
  const [, , id] = await spendCredits(server, user, 3);
  await failAnalysis(server.services, { id: id!, userId: user.id }, { errorCode: 'no_person', message: 'Retake.' });
  await button(page, /^Credit history/).click();
  await expect(page.getByText(/^(Bought|Analysis,|Refund)/)).toHaveText([
    'Refund for a failed analysis',
    'Analysis, failed and refunded',
    'Analysis, in progress',
    'Analysis, in progress',
    'Bought 3 tokens',
    'Bought Player plan',
  ]);
  await expectAccessible(page);
  await screenshot(page, 'credit-history');
});

test.describe('with test purchases off', () => {
  test.use({ serverOptions: { env: { TEST_PURCHASES: 'false' } } });

  test('Shop says that purchases are unavailable', async ({ server, phone, page }) => {
    await phone.signIn(await server.signUp(), '/shop');
    await expect(page.getByText('Purchases are unavailable')).toBeVisible();
    await expect(buyButton(page, '1 token')).toBeDisabled();
    await expect(button(page, 'Get Pro')).toBeDisabled();
    await expect(page.getByText('Test store')).toBeHidden();
    await screenshot(page, 'shop-unavailable');
  });
});
