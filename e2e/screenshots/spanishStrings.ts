import type { Page } from '@playwright/test';

import { createFiberLister, type ListFibers } from './reactFibers';

interface I18n {
  getResourceBundle(language: string, namespace: string): object;
  addResourceBundle(language: string, namespace: string, strings: object): void;
  emit(event: string): void;
}

/** Runs in the page. Returns a function that restores the English strings. */
function replaceEnglishStrings(listFibers: ListFibers): () => void {
  const fibers = listFibers(document.querySelector('#root > *')!);
  const i18n = fibers.map(fiber => fiber.memoizedProps?.i18n).find(Boolean) as I18n;

  function setEnglishStrings(strings: object): void {
    i18n.addResourceBundle('en', 'translation', strings);
    i18n.emit('languageChanged');
  }

  const englishStrings = i18n.getResourceBundle('en', 'translation');
  setEnglishStrings(i18n.getResourceBundle('es', 'translation'));
  return () => setEnglishStrings(englishStrings);
}

/**
 * Shows the Spanish strings, and returns a function that undoes it. A real change of language would
 * also change the default language pair, and with it the state. Dates, numbers, language names and
 * visible toasts stay in English.
 */
export async function emulateSpanishStrings(page: Page) {
  const listFibers = await createFiberLister(page);
  const restoreStrings = await page.evaluateHandle(replaceEnglishStrings, listFibers);
  return () => restoreStrings.evaluate(restore => restore());
}
