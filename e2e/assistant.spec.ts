import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import {
  createFaultPrompt,
  getComposer,
  openAssistant,
  sendPrompt,
  serveNoModels,
  waitForReply,
} from './support/assistant';
import { createTextSessions, openHistory } from './support/history';
import { getButton, getVisibleText } from './support/locators';
import { interceptSocket, synthesizeSpeechFile } from './support/speech';

test('acceptance check 10: reporting a reply stores a Report and shows a toast', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, 'Hello');
  await getButton(page, 'Report').click();
  await getButton(page, 'Offensive').click();
  const stored = page.waitForResponse(
    response => response.url().endsWith('/reports') && response.status() === 201
  );

  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'Report sent. Thank you.')).toBeVisible();
  expect(await (await stored).json()).toMatchObject({ reason: 'offensive', prompt: 'Hello' });
});

test('a stopped reply keeps its text and shows its cost', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, '[slow]');
  await expect(getVisibleText(page, 'scripted reply').first()).toBeVisible();

  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, /^\d+ tokens?, by length$/)).toBeVisible();
  await expect(getVisibleText(page, 'scripted reply').first()).toBeVisible();
});

test('a cut reply is retried on another model', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, createFaultPrompt('[cut]'));
  await expect(getVisibleText(page, 'The reply was cut off.')).toBeVisible();
  await getButton(page, 'Model: Stand-in').click();
  await page.getByRole('button', { name: /^Stand-in mini/ }).click();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('link', { name: 'Tatoeba' })).toBeVisible();
  await expect(getVisibleText(page, /^Stand-in mini$/)).toHaveCount(2);
});

test('a generated image is saved as a PNG file', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await getButton(page, 'Image').click();
  await sendPrompt(page, 'Hills');
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Save').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Tolka.png');
  expect((await readFile(await download.path())).toString('ascii', 1, 4)).toBe('PNG');
});

test('a reply arrives while the socket is down', async ({ page, signIn }) => {
  await signIn();
  const link = await interceptSocket(page);
  await openAssistant(page);
  await link.disconnect();

  await sendPrompt(page, 'Hello');

  await expect(page.getByRole('link', { name: 'Tatoeba' })).toBeVisible();
});

test('a prompt stays in the composer when the balance is too low', async ({ page, signIn }) => {
  await signIn({ tokenBalance: 3 });
  await openAssistant(page);
  await getComposer(page).fill('Hello');

  await getButton(page, 'Send').click();
  await getButton(page, 'Close').last().click();

  await expect(getComposer(page)).toHaveValue('Hello');
});

test('Summarise sends the transcript of a session', async ({ page, signIn }) => {
  await createTextSessions(await signIn(), ['good morning']);
  await openHistory(page);
  await page.getByRole('button', { name: /^good morning/ }).click();

  await getButton(page, 'Summarise').click();

  await waitForReply(page);
  await expect(getVisibleText(page, 'Transcript: good morning')).toBeVisible();
});

test('a conversation reopens from History', async ({ page, signIn }) => {
  await signIn();
  await openAssistant(page);
  await sendPrompt(page, 'Ser or estar');
  await waitForReply(page);
  await page.reload();
  await openHistory(page);
  await page.getByRole('button', { name: /^Ser or estar/ }).click();

  await getButton(page, 'Open conversation').click();

  await waitForReply(page);
});

test('dictation fills the composer and leaves no session', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I would like a glass of water.' }]);
  const { page, account } = await openDevice({ microphoneFile });
  await openAssistant(page);
  await getButton(page, 'Dictate').click();

  await expect(getVisibleText(page, /^0:0[5-9]$/)).toBeVisible();
  await getButton(page, 'Finish dictating').click();

  await expect(getComposer(page)).toHaveValue(/glass of water/);
  expect((await (await account.api.get('/sessions')).json()).items).toEqual([]);
});

test('the tab says when no model is configured', async ({ page, signIn }) => {
  await serveNoModels(page);
  await signIn();

  await openAssistant(page);

  await expect(getVisibleText(page, 'No AI model is set up')).toBeVisible();
});
