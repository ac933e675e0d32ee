import type { Page, WebSocketRoute } from '@playwright/test';
import { createTeam, openSocket, practice } from '../apps/server/test/teams.ts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';

const sendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

async function say(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await sendButton(page).click();
}

/** The numbers of the stored messages ("Line 3"), from the top of the screen down. */
const linesOn = (page: Page) =>
  page.getByRole('article').evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => (row as HTMLElement).innerText)
      .map((text) => (text.includes('Sending') ? 'unsent' : Number(/Line (\d+)/.exec(text)?.[1]))),
  );

/** Stands between a page and its socket, to lose what a bad network loses. */
async function unreliableLine(page: Page) {
  let state: 'up' | 'deaf' | 'cut' = 'up';
  let current: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    current = [client, server];
    server.onMessage((frame) => {
      // While cut, a new connection gets as far as its greeting.
      if (state !== 'deaf') client.send(frame);
      if (state === 'cut') void client.close();
    });
  });
  return {
    /** The page's messages still arrive, but nothing comes back. */
    deafen: () => void (state = 'deaf'),
    async cut() {
      state = 'cut';
      await Promise.all(current.map((end) => end.close()));
    },
    restore: () => void (state = 'up'),
  };
}

test('a chat cut mid-conversation ends with every message once and in order', async ({
  server,
  phone,
  page,
  newPhone,
}) => {
  const { team, coach, player } = await createTeam(server);
  const { page: coachPage, signIn } = await newPhone();
  const line = await unreliableLine(page);
  await Promise.all([phone.signIn(player, `/team/${team.id}?tab=chat`), signIn(coach, `/team/${team.id}?tab=chat`)]);
  await say(page, 'Line 1');
  await expect.poll(() => linesOn(coachPage)).toEqual([1]);
  await expect.poll(() => linesOn(page)).toEqual([1]);

  // Line 2 is stored but its receipt is lost, and line 4 waits behind it.
  line.deafen();
  await say(page, 'Line 2');
  await expect.poll(() => linesOn(coachPage)).toEqual([1, 2]);
  await say(page, 'Line 4');
  await line.cut();
  await page.getByRole('textbox', { name: 'Message' }).fill('Line 5');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await screenshot(page, 'chat-cut');
  await say(coachPage, 'Line 3');
  await expect.poll(() => linesOn(coachPage)).toEqual([1, 2, 3]);

  line.restore();
  await sendButton(page).click();
  for (const each of [page, coachPage]) await expect.poll(() => linesOn(each)).toEqual([1, 2, 3, 4, 5]);

  // Both tokens expire, and the chat carries on with new ones.
  server.clock.advance(16 * 60_000);
  await say(page, 'Line 6');
  await expect.poll(() => linesOn(coachPage)).toEqual([1, 2, 3, 4, 5, 6]);

  await coachPage.getByRole('article').filter({ hasText: 'Line 2' }).getByRole('button').click();
  await coachPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => linesOn(page)).toEqual([1, 3, 4, 5, 6]);
  await expectAccessible(coachPage);
  await screenshot(coachPage, 'chat');
});

test('an unsent message outlives a restart, and airplane mode stops sending', async ({ server, phone, page }) => {
  const { team, path, player } = await createTeam(server);
  const line = await unreliableLine(page);
  await phone.signIn(player, `/team/${team.id}?tab=chat`);
  await say(page, 'Line 1');
  await expect.poll(() => linesOn(page)).toEqual([1]);
  line.deafen();
  await say(page, 'Line 2');
  await say(page, 'Line 3');
  await line.cut();
  await phone.restart();
  line.restore();
  await expect.poll(() => linesOn(page)).toEqual([1, 2, 3]);
  expect((await player.get(`${path}/messages`)).body.items).toHaveLength(3);

  await page.getByRole('textbox', { name: 'Message' }).fill('Line 4');
  await phone.setOffline(true);
  await expect(sendButton(page)).toBeDisabled();
  await phone.setOffline(false);
  await sendButton(page).click();
  await expect.poll(() => linesOn(page)).toEqual([1, 2, 3, 4]);
});

test('the switches in Settings govern the notices for chat and events', async ({ server, phone, page }) => {
  const { team, path, coach, player } = await createTeam(server);
  const coachSocket = await openSocket(server.url, await coach.accessToken());
  const connected = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => `${payload}`.startsWith('40')));
  await phone.signIn(player, '/settings');
  await connected;
  const notice = page.getByRole('status');
  const everShown = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const note = () => texts.push(document.querySelector('[role=status]')?.textContent ?? '');
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await page.getByRole('switch', { name: /chat/i }).click();
  await coachSocket.say(team.id, 'Line 1');
  await coach.post(`${path}/events`, practice(server));
  await expect(notice).toContainText('Under 14 · New event: Shooting practice');

  await page.getByRole('switch', { name: /event/i }).click();
  await page.getByRole('switch', { name: /chat/i }).click();
  await coach.post(`${path}/events`, { ...practice(server), title: 'Unannounced' });
  await coachSocket.say(team.id, 'Line 2');
  await expect(notice).toContainText('Under 14 · Coach A: Line 2');
  expect((await everShown.jsonValue()).join()).not.toMatch(/Line 1|Unannounced/);

  await notice.getByRole('button', { name: 'Open' }).click();
  await expect.poll(() => linesOn(page)).toEqual([1, 2]);
  coachSocket.close();
});
