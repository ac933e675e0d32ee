import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const buyButton = (page: Page, pack: string) => button(page, new RegExp(`^Buy ${pack} for`));
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
