import { expect, test } from '../fixtures';
import {
  createFaultPrompt,
  openAssistant,
  sendPrompt,
  serveNoModels,
  waitForReply,
} from '../support/assistant';
import { createTextSessions, openHistory } from '../support/history';
import { getButton, getVisibleText } from '../support/locators';
import { captureScreen } from './capture';

test('assistant', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await expect(getVisibleText(page, 'How can I help?')).toBeVisible();
  await captureScreen(page, 'assistant-empty');

  await getButton(page, 'Model: Stand-in').click();
  await captureScreen(page, 'assistant-models');

  await page.getByRole('button', { name: /^Stand-in mini/ }).click();
  await sendPrompt(page, 'When do I use “ser” and when “estar”?');
  await waitForReply(page);
  await captureScreen(page, 'assistant-reply');

  await getButton(page, 'Report').click();
  await getButton(page, 'Offensive').click();
  await captureScreen(page, 'assistant-report');

  await getButton(page, 'Close').last().click();
  await sendPrompt(page, createFaultPrompt('[cut]'));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'assistant-failed');

  await getButton(page, 'Conversations').click();
  await expect(page.getByRole('button', { name: /^When do I use/ })).toBeVisible();
  await captureScreen(page, 'assistant-conversations');

  await page.getByRole('button', { name: /^Details of/ }).click();
  await expect(getButton(page, 'Open conversation')).toBeVisible();
  await captureScreen(page, 'assistant-session');
});

test('assistant image and dictation', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await getButton(page, 'Image').click();
  await sendPrompt(page, 'Mountains at dawn');
  await expect(getButton(page, 'Save')).toBeVisible();
  await getButton(page, 'Regenerate').click();
  await expect(getVisibleText(page, '2 / 2')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeVisible();
  await getButton(page, 'Dictate').click();
  await expect(getButton(page, 'Finish dictating')).toBeVisible();
  await captureScreen(page, 'assistant-image');
});

test('assistant with a transcript', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), ['The first order leaves on Monday.']);
  await openHistory(page);
  await page.getByRole('button', { name: /^The first order/ }).click();
  await expect(getButton(page, 'Ask about this')).toBeVisible();
  await captureScreen(page, 'assistant-entry');

  await getButton(page, 'Ask about this').click();
  await sendPrompt(page, createFaultPrompt('[hang]'));
  await expect(getVisibleText(page, 'scripted reply')).toBeVisible();
  await captureScreen(page, 'assistant-streaming');
  await getButton(page, 'Stop').click();
});

test('assistant without models', async ({ page, signIn }) => {
  await serveNoModels(page);
  await signIn();
  await openAssistant(page);
  await expect(getVisibleText(page, 'No AI model is set up')).toBeVisible();
  await captureScreen(page, 'assistant-unavailable');
});
