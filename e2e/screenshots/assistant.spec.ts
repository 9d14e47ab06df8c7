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
import { testDataStates } from './dataStates';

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
  await expect(getVisibleText(page, 'Ask about this transcript')).toBeVisible();
  await captureScreen(page, 'assistant-transcript');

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

test('assistant without conversations', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await getButton(page, 'Conversations').click();
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();
  await captureScreen(page, 'assistant-conversations-empty');
});

test('assistant without the microphone permission', async ({ page, signIn }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotAllowedError'));
  });
  await signIn();
  await openAssistant(page);
  await getButton(page, 'Dictate').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'assistant-permission');
});

test('assistant offline, with a right-to-left reply', async ({ page, signIn }) => {
  const text = '### في المحطة\n\n- أين **القطار** إلى المطار؟\n- كم سعر التذكرة؟\n\nSay it slowly.';
  await page.route('**/assistant/conversations/*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.turns[0].replies[0].text = text;
    await route.fulfill({ response, json });
  });
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, 'علّمني جملتين مفيدتين للسفر بالقطار من فضلك.');
  await waitForReply(page);
  await expect(getVisibleText(page, 'Say it slowly.')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'assistant-offline');
});

testDataStates('assistant-chat', async ({ page, signIn, interceptRequests }) => {
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, 'Hello');
  await waitForReply(page);
  await page.reload();
  await openAssistant(page);
  await getButton(page, 'Conversations').click();
  const conversation = page.getByRole('button', { name: /^Hello/ });
  await expect(conversation).toBeVisible();
  await interceptRequests();
  await conversation.click();
});
