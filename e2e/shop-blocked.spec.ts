import type { Page } from '@playwright/test';
import { buyProduct, SAMPLE_CLIP } from '../apps/server/test/analyses.ts';
import { spendCredits } from '../apps/server/test/credits.ts';
import { chooseClip } from './support/analysis.ts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { button, buyButton, figure } from './support/controls.ts';

const reason = (page: Page) => page.getByRole('alert').filter({ hasText: 'No analyses left' });

test('acceptance 2: a new user who taps New analysis is sent to Shop with "No analyses left"', async ({
  server,
  phone,
  page,
}) => {
  await phone.signIn(await server.signUp());
  await button(page, 'New analysis').click();
  await expect(page).toHaveURL(/\/shop/);
  await expect(reason(page)).toContainText('You have no plan.');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(button(page, 'Get Player')).toBeVisible();
  await expect(reason(page)).toBeHidden();

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'New analysis').click();
  await expect(reason(page)).toBeVisible();
  await button(page, 'Get Player').click();
  await expect(button(page, 'Choose a video')).toBeVisible();

  // The notice of the purchase leaves the next step free.
  const record = (await button(page, 'Record a shot').boundingBox())!;
  const noticeFoot = () => page.getByRole('status').evaluate((notice) => notice.getBoundingClientRect().bottom);
  await expect.poll(noticeFoot).toBeLessThan(record.y);
});

test('acceptance 3: a Player who has used 2 this week is offered tokens, and returns to the clip', async ({
  server,
  phone,
  page,
}) => {
  await phone.setTime('2027-03-03T10:00:00Z');
  const user = await server.signUp();
  await buyProduct(user, 'player_monthly');
  await spendCredits(server, user);
  await phone.signIn(user, '/new-analysis');
  await chooseClip(page, SAMPLE_CLIP);
  await expect(page.getByText('Paying with: Plan')).toBeVisible();
  await screenshot(page, 'pay-with');

  // The week's second analysis is started on another device.
  await spendCredits(server, user);
  await button(page, 'Analyse shot').click();
  await expect(reason(page)).toContainText("You've reached your weekly cap of 2. It lifts on Monday, Mar 8.");
  await expect(buyButton(page, '1 token')).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'shop-blocked');

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'New analysis').click();
  await buyButton(page, '1 token').click();
  await expect(page.getByText('Paying with: Token')).toBeVisible();
  await expect(button(page, 'Analyse shot')).toBeVisible();
  expect((await user.get('/me/credits')).body).toMatchObject({ weekUsed: 2, tokenBalance: 1 });
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('acceptance 4: a Player with 6 used this month is blocked on a Monday, until the 1st', async ({
    server,
    phone,
    page,
  }) => {
    server.clock.set('2027-03-01T18:00:00Z');
    const user = await server.signUp({ timezone: 'America/Chicago' });
    await buyProduct(user, 'player_monthly');
    for (const monday of ['01', '08', '15']) {
      server.clock.set(`2027-03-${monday}T19:00:00Z`);
      await spendCredits(server, user, 2);
    }

    await phone.setTime('2027-03-22T19:00:00Z');
    expect((await user.get('/me/credits')).body).toMatchObject({ weekUsed: 0, monthUsed: 6 });
    await phone.signIn(user);
    await expect(figure(page, 'Left this week: 0')).toBeVisible();
    await button(page, 'New analysis').click();
    await expect(reason(page)).toContainText("You've reached your monthly cap of 6. It lifts on Thursday, Apr 1.");
    await expect(buyButton(page, '1 token')).toBeEnabled();

    await phone.setTime('2027-04-01T05:00:01Z');
    await phone.restart();
    await expect(page.getByText('You have 2 analyses')).toBeVisible();
    await screenshot(page, 'shop-unblocked');
    await button(page, 'Continue').click();
    await expect(button(page, 'Choose a video')).toBeVisible();
  });
});
