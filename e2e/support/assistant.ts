import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { expect } from '../fixtures';
import { getButton } from './locators';

export async function openAssistant(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^(Ask anything|Describe an image)$/ });
}

export async function sendPrompt(page: Page, prompt: string): Promise<void> {
  await getComposer(page).fill(prompt);
  await getButton(page, 'Send').click();
  await expect(getComposer(page)).toHaveValue('');
}

/** The stand-in fails every second use of a prompt, so each run needs its own. */
export function createFaultPrompt(fault: string): string {
  return `${fault} ${randomUUID().slice(0, 8)}`;
}

export async function waitForReply(page: Page): Promise<void> {
  await expect(getButton(page, 'Regenerate')).toBeVisible();
}

export async function serveNoModels(page: Page): Promise<void> {
  await page.route('**/assistant/models', async route => {
    const json = { items: [], hasUnapprovedModels: false, imageTokens: 40 };
    await route.fulfill({ response: await route.fetch(), json });
  });
}
