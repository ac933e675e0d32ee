import type { Page } from '@playwright/test';
import { seedAnalysis } from '../apps/server/test/analyses.ts';
import type { TestUser } from '../apps/server/test/test-server.ts';
import { seedTraining } from '../apps/server/test/training-entries.ts';
import { button } from './support/controls.ts';
import { expect, expectAccessible, screenshot, test as base } from './support/fixtures.ts';

const WEDNESDAY = '2027-01-06T15:00:00Z';

/** A test that asks for `user` runs on that Wednesday. */
const test = base.extend<{ user: TestUser }>({
  user: async ({ server, phone }, use) => {
    await phone.setTime(WEDNESDAY);
    await use(await server.signUp());
  },
});

const streakOf = (page: Page, weeks: number) =>
  page.getByRole('group', { name: new RegExp(`^Current streak: ${weeks} week`) });
const strip = (page: Page) => button(page, /^Last 12 weeks/);
const cards = (page: Page) => page.getByRole('button', { name: /^(Form work|Basketball time) / });
const onServer = async (user: TestUser) => (await user.get('/training-entries')).body.items;

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function logTraining(page: Page, ...choices: string[]) {
  await button(page, 'Log training').click();
  for (const name of choices) await page.getByRole('radio', { name }).click();
  await save(page);
}

test('acceptance 8: 30 minutes of form work today fill this week, and the streak shows 1', async ({
  user,
  phone,
  page,
}) => {
  await phone.signIn(user);
  await expect(streakOf(page, 0)).toBeVisible();
  await screenshot(page, 'home-empty');

  await logTraining(page, 'Form work', '30 minutes');
  await expect(streakOf(page, 1)).toBeVisible();
  await expect(strip(page)).toHaveAccessibleName(/This week: Form work 30 min$/);
  await expect.poll(() => onServer(user)).toMatchObject([{ type: 'form_work', minutes: 30, date: '2027-01-06' }]);

  await test.step('the next entry starts from the last one', async () => {
    await logTraining(page, 'Basketball time', '90 minutes');
    await phone.restart();
    await logTraining(page);
    await expect(strip(page)).toHaveAccessibleName(/This week: Form work 30 min, Basketball time 3 h$/);
  });
});

test('acceptance 12: an entry logged in airplane mode is pending, and syncs once back online', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.signUp();
  await phone.signIn(user, '/training');
  await expect(page.getByText('No training logged yet')).toBeVisible();
  await screenshot(page, 'log-empty');

  await phone.setOffline(true);
  await logTraining(page, '60 minutes');
  await expect(cards(page)).toContainText(['Pending']);
  await expect(page.getByText('1 entry saved on this device')).toBeVisible();
  await screenshot(page, 'log-pending');
  expect(await onServer(user)).toEqual([]);

  await phone.setOffline(false);
  await expect(cards(page)).not.toContainText('Pending');
  expect(await onServer(user)).toMatchObject([{ minutes: 60 }]);
});

test('acceptance 12: a pending entry, edit and deletion outlast a restart and an expired token', async ({
  user,
  server,
  phone,
  page,
}) => {
  await seedTraining(server, user, { count: 2 });
  await phone.signIn(user, '/training');
  await expect(cards(page)).toHaveCount(2);

  await phone.cutServer();
  await button(page, /^Delete Basketball time/).click();
  await button(page, /^Form work /).click();
  await page.getByRole('radio', { name: '90 minutes' }).click();
  await save(page);
  await logTraining(page, '60 minutes');

  await phone.setTime('2027-01-06T19:00:00Z');
  await phone.restart();
  await expect(cards(page)).toContainText([/Pending.*60 min/, /Pending.*90 min/]);
  await expect(page.getByText('2 entries and 1 deletion saved on this device')).toBeVisible();

  await phone.restoreServer();
  await expect.poll(() => onServer(user)).toMatchObject([{ minutes: 60 }, { minutes: 90 }]);
  await expect(page.getByText('Pending')).toHaveCount(0);
});

test('the sheet explains bad minutes and dates, keeps typing, and gives notes back as typed', async ({
  user,
  phone,
  page,
}) => {
  const notes = '🏀 ドリブル تمرين <b>&amp;</b>\n  second line';
  await phone.signIn(user, '/training');
  await button(page, 'Log training').click();
  await screenshot(page, 'sheet');
  await test.step('the keyboard stays in the sheet, and returns to the button that opened it', async () => {
    await expect(page.getByRole('dialog')).toBeFocused();
    for (let presses = 0; presses < 20; presses++) {
      await page.keyboard.press('Tab');
      await expect(page.locator(':focus:not([role=dialog] *)')).toHaveCount(0);
    }
    await page.keyboard.press('Escape');
    await expect(button(page, 'Log training')).toBeFocused();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.keyboard.press('Enter');
  });
  await page.getByLabel('Notes').fill(notes);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Custom minutes').fill('1,5');
  await page.getByLabel('Date').fill('2027-01-07');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Give whole minutes', 'not come yet']);
  await expectAccessible(page);
  await screenshot(page, 'sheet-errors');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Custom minutes').fill(' 45 ');
  await page.getByLabel('Date').fill('2027-01-05');
  await button(page, 'Save').dblclick();
  await expect(cards(page)).toContainText([notes]);
  await expect.poll(() => onServer(user)).toMatchObject([{ minutes: 45, date: '2027-01-05', notes }]);
});

test('the log has weekly totals, pages on, and undoes a run of deletions', async ({ user, server, phone, page }) => {
  await seedTraining(server, user, { count: 60, perDay: 1 });
  const before = await onServer(user);
  await phone.signIn(user, '/training');
  await expect(page.getByText('Form work 1 h 20 min · Basketball time 40 min')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Minutes per week.*This week: 2 h$/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'log');

  await button(page, /^Delete .*Today/).click();
  await expect(button(page, /^Form work Today/)).toBeHidden();
  await button(page, /^Delete .*Yesterday/).click();
  await expect(page.getByText('2 entries deleted')).toBeVisible();
  await screenshot(page, 'log-undo');
  await button(page, 'Undo').click();
  await expect(cards(page)).toContainText(['Today', 'Yesterday']);

  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(button(page, /^Basketball time Sun, Nov 8, 2026/)).toBeAttached({ timeout: 300 });
  }).toPass();
  expect(await onServer(user)).toEqual(before);
});

test.describe('at UTC+14', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('a week shows what filled it, and the strip rolls over at Monday midnight', async ({ server, phone, page }) => {
    const sundayNight = '2027-01-10T09:30:00Z';
    server.clock.set(sundayNight);
    await page.clock.install({ time: sundayNight });
    const user = await server.signUp({ timezone: 'Pacific/Kiritimati' });
    await seedAnalysis(server, user, { at: '2027-01-05T00:00:00Z' });
    for (const date of ['2026-12-29', '2026-12-01', '2026-11-24', '2026-11-17']) {
      await user.put(`/training-entries/${crypto.randomUUID()}`, {
        type: 'form_work',
        minutes: 45,
        date,
        editedAt: sundayNight,
      });
    }
    await phone.signIn(user);
    await expect(streakOf(page, 2)).toBeVisible();
    await expect(page.getByText('Longest: 3 weeks')).toBeVisible();
    await screenshot(page, 'home');

    await strip(page).click({ position: { x: 350, y: 20 } });
    await expect(page.getByRole('dialog', { name: 'This week' })).toContainText('1 shot analysis');
    await button(page, 'Earlier week').click();
    await expect(page.getByRole('dialog', { name: 'Last week' })).toContainText('Tue, Dec 29, 2026');
    await screenshot(page, 'week');
    await button(page, 'Add a session').click();
    await expect(page.getByLabel('Date')).toHaveValue('2027-01-03');
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await button(page, 'Close').click();

    await phone.setOffline(true);
    await page.clock.fastForward('31:00');
    await expect(strip(page)).toHaveAccessibleName(/This week: nothing logged. Last week: 1 analysis/);
    await expect(page.getByText('One session this week makes it 3.')).toBeVisible();
  });
});

test('two tabs with no server keep both entries, and a refused one waits to be fixed', async ({
  user,
  phone,
  page,
}) => {
  await phone.signIn(user, '/training');
  await phone.cutServer();
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await logTraining(otherTab, '15 minutes');
  await expect(cards(page)).toHaveCount(1);
  await otherTab.close();

  await page.clock.setSystemTime('2027-01-20T15:00:00Z');
  await phone.restart();
  await logTraining(page, '60 minutes');
  await phone.restoreServer();
  await expect(cards(page).first()).toContainText('Needs fixing');
  await expect.poll(() => onServer(user)).toMatchObject([{ minutes: 15 }]);
  await screenshot(page, 'log-refused');

  await button(page, 'Fix').click();
  await page.getByLabel('Date').fill('2027-01-05');
  await save(page);
  await expect.poll(() => onServer(user)).toMatchObject([{ minutes: 15 }, { minutes: 60 }]);
});
