import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}

/** Ignores the screens that stay mounted beneath the open one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Like `getVisibleText`, but a string must match the element's whole text. */
export function getExactVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
