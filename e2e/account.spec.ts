import type { Page } from '@playwright/test';
import { button } from './support/controls.ts';
import { expect, expectAccessible, expectTheme, screenshot, test } from './support/fixtures.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const homeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });
const welcome = (page: Page) => button(page, 'Sign in / Sign up');
const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));
const storedTokens = (page: Page) => page.evaluate(() => JSON.parse(localStorage.getItem('tokens')!));

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test.use({ serverOptions: { env: { CONTACT_EMAIL: 'help@example.com' } } });

test('acceptance 1: signed out, picking Dark turns the app dark, and it stays dark after a restart', async ({
  phone,
  page,
}) => {
  await phone.cutServer();
  await phone.open();
  await expect(welcome(page)).toBeVisible();
  await inspect(page, 'welcome');

  await button(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Account' })).toBeHidden();
  await choice(page, 'Dark').click();
  await expectTheme(page, 'dark');
  await choice(page, 'Metric (cm)').click();
  await page.getByRole('switch', { name: 'Team chat' }).click();

  await phone.restart();
  await expect(choice(page, 'Dark')).toBeChecked();
  await expect(choice(page, 'Metric (cm)')).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Team chat' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Shot results' })).toBeChecked();
  await button(page, 'Back').click();
  await expectTheme(page, 'dark');
  await expect(page.getByRole('heading', { name: 'One shot' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a newcomer signs up, is onboarded and reaches Home', async ({ server, phone, page }) => {
    await phone.open('/history');
    await welcome(page).click();
    await page.getByRole('tab', { name: 'Sign up' }).click();
    await field(page, 'Email').fill('player');
    await field(page, 'Password').fill('short');
    await button(page, 'Create account').click();
    await expect(page.getByText('Give an email address like')).toBeVisible();
    await expect(page.getByText('Choose a password of 8')).toBeVisible();
    await inspect(page, 'sign-up');
    await field(page, 'Email').fill(' Player.One@Example.com ');
    await field(page, 'Password').fill('a long password');
    await field(page, 'Password').press('Enter');

    await button(page, 'Next').click();
    await expect(page.getByText('Your name cannot be empty.')).toBeVisible();
    await field(page, 'Name').fill('Player One');
    await expect(page.getByText('Your name cannot be empty.')).toBeHidden();
    await button(page, 'Next').click();
    await choice(page, 'Left').click();
    await button(page, 'Next').click();
    await expect(page.getByText('Choose your level.')).toBeVisible();
    await choice(page, 'High school').click();
    await inspect(page, 'onboarding');
    await button(page, 'Next').click();
    await field(page, 'Birth year (optional)').fill('12');
    await button(page, 'Finish').click();
    await expect(page.getByText('Give the year you were born')).toBeVisible();
    await field(page, 'Birth year (optional)').fill('2011');
    await field(page, 'Feet').fill('5');
    await field(page, 'Inches').fill('9');
    await screenshot(page, 'onboarding-last');
    const registered = page.waitForResponse('**/devices');
    await button(page, 'Finish').click();

    await expect(homeTab(page)).toBeVisible();
    expect((await registered).ok()).toBe(true);
    const me = await server.guest.get('/me', { authorization: `Bearer ${(await storedTokens(page)).accessToken}` });
    expect(me.body).toMatchObject({
      email: 'player.one@example.com',
      displayName: 'Player One',
      hand: 'left',
      level: 'high_school',
      birthYear: 2011,
      heightCm: 175,
      timezone: 'America/Chicago',
    });
  });

  test('the profile and the password change in Settings, and the time zone follows the device', async ({
    server,
    phone,
    page,
  }) => {
    const user = await server.signUp({ heightCm: 181 });
    await phone.signIn(user, '/settings');
    await expect(page.getByText('America/Chicago, from this device')).toBeVisible();
    await button(page, 'Delete account').scrollIntoViewIfNeeded();
    await inspect(page, 'settings');

    await button(page, /^Profile/).click();
    await field(page, 'Name').fill('Player Two');
    await button(page, 'Back').click();
    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    await button(page, 'Keep editing').click();
    await choice(page, 'Club').click();
    await inspect(page, 'profile');
    await button(page, 'Save').click();
    await expect(page.getByText('Player Two · Right hand · Club')).toBeVisible();
    expect((await user.get('/me')).body).toMatchObject({ level: 'club', heightCm: 181, timezone: 'America/Chicago' });

    await button(page, 'Change password').click();
    await field(page, 'Current password').fill('not the password');
    await field(page, 'New password').fill('another long password');
    await button(page, 'Save').click();
    await expect(page.getByText('That password is wrong.')).toBeVisible();
    await field(page, 'Current password').fill(user.password);
    await button(page, 'Save').click();
    await expect(page.getByText('Password changed')).toBeVisible();
    expect((await user.get('/me')).status).toBe(401);
    const me = await server.guest.get('/me', { authorization: `Bearer ${(await storedTokens(page)).accessToken}` });
    expect(me.status).toBe(200);
  });
});

test('a refused sign-in shows why, and signing out revokes the session and keeps only the theme', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await phone.open('/sign-in');
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();

  await button(page, 'Forgot password?').click();
  await expect(page.getByRole('dialog').getByText('help@example.com')).toBeInViewport();
  await inspect(page, 'forgot-password');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await field(page, 'Password').fill(user.password);
  await button(page, 'Sign in').click();
  await expect(homeTab(page)).toBeVisible();
  const { refreshToken } = await storedTokens(page);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  const question = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(question).toBeVisible();
  await inspect(page, 'sign-out');
  await button(page, 'Cancel').click();
  await choice(page, 'Dark').click();
  await button(page, 'Sign out').click();
  const revoked = page.waitForResponse('**/auth/signout');
  await question.getByRole('button', { name: 'Sign out' }).click();

  await expect(welcome(page)).toBeVisible();
  await expectTheme(page, 'dark');
  await revoked;
  expect((await server.guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await storedKeys(page)).filter((key) => key === 'tokens' || key.startsWith('user/'))).toEqual([]);
});

test('deleting the account takes the password and a confirmation', async ({ server, phone, page }) => {
  const user = await server.signUp();
  await phone.signIn(user, '/settings/delete-account');
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await inspect(page, 'delete-account');

  await field(page, 'Password').fill(user.password);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect((await server.guest.post('/auth/signin', { email: user.email, password: user.password })).status).toBe(401);
  expect((await storedKeys(page)).filter((key) => key.startsWith('user/'))).toEqual([]);
});

test('an expired token is refreshed once, an unreachable server keeps the user in, a refused refresh does not', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await phone.signIn(user, '/settings/profile');
  await expect(button(page, 'Save')).toBeEnabled();

  await phone.cutServer();
  server.clock.advance(2 * 3_600_000);
  await phone.restart();
  await expect(field(page, 'Name')).toHaveValue('Player One');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  const refreshes: number[] = [];
  page.on('response', (reply) => reply.url().endsWith('/auth/refresh') && refreshes.push(reply.status()));
  await phone.restoreServer();
  await field(page, 'Name').fill('Player Two');
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(refreshes).toEqual([200]);

  await user.post('/me/password', { currentPassword: user.password, newPassword: 'another long password' });
  await phone.open();
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  expect(await storedKeys(page)).toContain(`user/${user.id}/profile`);
});

test('an unknown address leads back to the start', async ({ phone, page }) => {
  await phone.open('/no-such-page');
  await button(page, 'Go to the start').click();
  await expect(welcome(page)).toBeVisible();
});

test('unsynced work outlives a forced sign-out, and a chosen one warns before erasing it', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await phone.signIn(user, '/training');
  await page.route('**/training-entries/*', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Later.' } }),
  );
  await button(page, 'Log training').first().click();
  await choice(page, '30 minutes').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await server.guest.post('/auth/signout', { refreshToken: (await storedTokens(page)).refreshToken });
  await phone.restart();
  await welcome(page).click();
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Sign in').click();
  await expect(homeTab(page)).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Not yet synced: 1 training entry.');
  await button(page, 'Sign out and erase').click();
  await expect(welcome(page)).toBeVisible();
  await expect.poll(async () => (await storedKeys(page)).filter((key) => key.startsWith('user/'))).toEqual([]);
});

test('a screen that breaks offers a way back in', async ({ server, phone, page }) => {
  await page.route(`${server.url}/teams`, (route) => route.fulfill({ json: { items: [null] } }));
  await phone.signIn(await server.signUp(), '/teams');
  await expect(page.getByText('Something went wrong', { exact: true })).toBeVisible();
  await screenshot(page, 'crash');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(homeTab(page)).toBeVisible();
});
