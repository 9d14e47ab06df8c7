import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton, getVisibleText } from '../support/locators';
import { submitText } from '../support/text';
import { captureScreen } from './capture';

const TRANSLATIONS_URL = '**/translations';

/** Replaces `fields` of the server's result, for languages that the test server lacks. */
async function overrideTranslation(page: Page, fields: object): Promise<void> {
  await page.route(TRANSLATIONS_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('language picker', async ({ page, signIn }) => {
  await signIn();
  await getButton(page, 'Translate from: English').click();
  await expect(page.getByRole('button', { name: /^Catalan/ })).toBeVisible();
  await captureScreen(page, 'language-picker');

  await page.getByRole('searchbox', { name: 'Search languages' }).fill('Klingon');
  await captureScreen(page, 'language-picker-no-match');
});

test('text', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  const input = page.getByRole('textbox', { name: 'Text to translate' });
  await expect(input).toBeVisible();
  await captureScreen(page, 'text-empty');

  await input.fill('The train to the airport leaves every hour. '.repeat(115));
  await captureScreen(page, 'text-too-long');

  await input.fill('The train to the airport leaves every hour. Tickets are sold on the platform.');
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await captureScreen(page, 'text-sentences');

  await input.fill('good morning');
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Examples' })).toBeVisible();
  await captureScreen(page, 'text');

  await page.getByRole('button', { name: 'Show full screen' }).click();
  await captureScreen(page, 'show-someone');
});

test('translation in progress', async ({ page, signIn }) => {
  await page.route(TRANSLATIONS_URL, () => {});
  await signIn();
  await submitText(page, 'Where is the pharmacy?');
  await expect(page.getByRole('progressbar', { name: 'Translating' })).toBeVisible();
  await captureScreen(page, 'text-loading');
});

test('failed translation', async ({ page, signIn }) => {
  const json = { code: 'translation_failed', message: '' };
  await page.route(TRANSLATIONS_URL, route => route.fulfill({ status: 503, json }));
  await signIn();
  await submitText(page, 'Where is the pharmacy?');
  await expect(getVisibleText(page, /you weren’t charged/)).toBeVisible();
  await captureScreen(page, 'text-error');
});

test('translation without a connection', async ({ page, signIn }) => {
  await signIn();
  await expect(getButton(page, 'Text')).toBeVisible();
  await page.context().setOffline(true);
  await submitText(page, 'Where is the pharmacy?');
  await expect(page.getByRole('progressbar', { name: 'Translating' })).toBeHidden();
  await captureScreen(page, 'text-offline');
});

test('back-translation', async ({ page, signIn }) => {
  await signIn();
  await submitText(page, 'The train leaves in 20 minutes.');
  await page.getByRole('button', { name: 'Check translation' }).click();
  await expect(page.getByText('Translated back to English')).toBeVisible();
  await captureScreen(page, 'text-check');
});

test('romanization and differing values', async ({ page, signIn }) => {
  await overrideTranslation(page, {
    targetLang: 'ru',
    translatedText: 'Примите 3 таблетки.',
    romanization: 'Primite 3 tabletki.',
    valuesPreserved: false,
  });
  await signIn();
  await submitText(page, 'Take 2 tablets.');
  await expect(page.getByText('Primite 3 tabletki.')).toBeVisible();
  await captureScreen(page, 'text-values-differ');
});

test('right-to-left result with a Latin run', async ({ page, signIn }) => {
  const translatedText = 'تناول Ibuprofen 200 mg كل 8 ساعات بعد الأكل.';
  await overrideTranslation(page, { targetLang: 'ar', translatedText });
  await signIn();
  await submitText(page, 'Take Ibuprofen 200 mg every 8 hours after eating.');
  await expect(page.getByText(translatedText)).toBeVisible();
  await captureScreen(page, 'text-right-to-left');
});

test('unsure detection', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: /: English$/ }).click();
  await page.getByRole('button', { name: /^Detect/ }).click();
  await submitText(page, 'No');
  await expect(page.getByText('Which language is this?')).toBeVisible();
  await captureScreen(page, 'text-which-language');
});
