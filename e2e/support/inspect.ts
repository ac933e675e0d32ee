import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const THEMES = ['dark', 'light'] as const;
const PAGE_COLOURS = { light: 'rgb(255, 255, 255)', dark: 'rgb(29, 29, 29)' };

export async function expectTheme(page: Page, theme: (typeof THEMES)[number]) {
  await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLOURS[theme]);
}

/** The app must be on its default theme, which follows the system. It is left light. */
async function inBothThemes(page: Page, look: (theme: string) => Promise<unknown>) {
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    await expectTheme(page, theme);
    await look(theme);
  }
}

/** Axe finds nothing serious on the screen as it stands, in either theme. */
export function expectAccessible(page: Page) {
  return inBothThemes(page, async (theme) => {
    const { violations } = await new AxeBuilder({ page })
      // There are no frames, so axe need not open a second page to combine their results.
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
    expect(serious, `accessibility in the ${theme} theme`).toEqual([]);
  });
}

/** Saves NAME-light.png, NAME-dark.png and NAME-320.png in the folder `SCREENSHOTS`. Without it, does nothing. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const save = async (suffix: string) => {
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${name}-${suffix}.png`) });
  };
  await inBothThemes(page, save);
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 568 });
  await save('320');
  await page.setViewportSize(viewport);
}
