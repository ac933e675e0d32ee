import { expect, type Page } from '@playwright/test';
import { buyProduct } from '../../apps/server/test/analyses.ts';
import type { TestServer } from '../../apps/server/test/test-server.ts';
import { expectAccessible, screenshot } from './inspect.ts';
import { button } from './controls.ts';

type Clip = string | { name: string; mimeType: string; buffer: Buffer };

export const shownText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const criterionRows = (page: Page) => page.getByRole('list', { name: 'Criteria' }).getByRole('listitem');
export const shotCards = (page: Page) => page.getByRole('button', { name: /^Shot of / });
export const stage = (page: Page, name = 'Video of the shot') => page.getByRole('img', { name });

export function videoState(page: Page, name?: string) {
  return stage(page, name)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => ({
      sec: video.currentTime,
      rate: video.playbackRate,
      paused: video.paused,
      ready: video.readyState >= 2 && !video.seeking,
    }));
}

export async function expectVideoAt(page: Page, sec: number, name?: string) {
  // Within one frame.
  await expect
    .poll(async () => {
      const video = await videoState(page, name);
      return video.ready && video.paused && Math.abs(video.sec - sec) < 1 / 30;
    })
    .toBe(true);
}

export async function playerWithToken(server: TestServer) {
  const user = await server.signUp();
  await buyProduct(user, 'tokens_1');
  return user;
}

/** On the New analysis screen. */
export async function chooseClip(page: Page, clip: Clip) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles(clip);
}

export async function sendClip(page: Page, clip: Clip) {
  await chooseClip(page, clip);
  await button(page, 'Analyse shot').click();
}

/** The names of the files that the app keeps on this device. */
export function savedFiles(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('user-files');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.map((key) => String(key).replace(/.*\//, '')));
        };
      }),
  );
}

/** Enlarges text as a phone's largest setting does: twice the size, or 1.3 times for type that is already large. */
export function enlargeText(page: Page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].map((text) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      return { text, isIcon: !fontFamily.includes('Oswald'), size: parseFloat(fontSize), line: parseFloat(lineHeight) };
    });
    for (const { text, size, line } of texts.filter(({ isIcon }) => !isIcon)) {
      const scale = size >= 24 ? 1.3 : 2;
      Object.assign(text.style, { fontSize: `${size * scale}px`, lineHeight: `${line * scale}px` });
    }
  });
}

/** The screen passes axe in both themes, and at 320 points no text runs off its side. */
export async function inspectScreen(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 568 });
  const overflowing = () =>
    [...document.querySelectorAll('[dir=auto], [role=button]')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent);
  await expect.poll(() => page.evaluate(overflowing)).toEqual([]);
  await page.setViewportSize(viewport);
}
