import type { Page } from '@playwright/test';

import { expect, test, type TestAccount } from './fixtures';
import { getButton, getVisibleText } from './support/locators';
import {
  holdButton,
  interceptSocket,
  synthesizeSpeechFile,
  waitForEndOfSpeech,
} from './support/speech';

async function getOnlySession({ api }: TestAccount) {
  const { items } = await (await api.get('/sessions')).json();
  expect(items).toHaveLength(1);
  return (await api.get(`/sessions/${items[0].id}`)).json();
}

async function startCaptions(page: Page): Promise<void> {
  await getButton(page, 'Live captions').click();
  await getButton(page, 'Start captions').click();
}

test('English speech held on the talk button comes back as Spanish text and audio', async ({
  openDevice,
}) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I would like a glass of water.' }]);
  const { page } = await openDevice({ microphoneFile });
  await getButton(page, 'Voice').click();
  const synthesis = page.waitForResponse('**/speech/synthesis', { timeout: 90_000 });

  await holdButton(page, 'Speak English');
  await expect(getVisibleText(page, /glass of water/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await page.mouse.up();

  await expect(getVisibleText(page, /vaso de agua/)).toBeVisible();
  const response = await synthesis;
  expect(response.request().postDataJSON()).toEqual({
    text: expect.stringContaining('vaso de agua'),
    lang: 'es',
  });
  expect((await response.body()).toString('ascii', 0, 4)).toBe('RIFF');
  await expect(getButton(page, 'Play again')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a tap records until the next tap', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I would like a glass of water.' }]);
  const { page } = await openDevice({ microphoneFile });
  await getButton(page, 'Voice').click();

  await getButton(page, 'Speak English').click();
  await expect(getVisibleText(page, /glass of water/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await getButton(page, 'Finish speaking English').click();

  await expect(getVisibleText(page, /vaso de agua/)).toBeVisible();
});

test('a recording without speech is explained and saves no session', async ({ page, signIn }) => {
  const account = await signIn();
  await startCaptions(page);
  await expect(getVisibleText(page, /^00:0[2-9]$/)).toBeVisible();

  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, /didn’t hear any speech/)).toBeVisible();
  expect((await (await account.api.get('/sessions')).json()).items).toEqual([]);
});

test('captions resume after a disconnect with no lost or doubled segment', async ({
  openDevice,
}) => {
  const microphoneFile = synthesizeSpeechFile([
    { text: 'The house is very small.' },
    { text: 'My brother works in the city.' },
    { text: 'We want to eat dinner together.' },
  ]);
  const { page, account } = await openDevice({ microphoneFile });
  const link = await interceptSocket(page);
  await startCaptions(page);
  await expect(getVisibleText(page, /very small/)).toBeVisible();

  await link.disconnect();
  await expect(getVisibleText(page, /^Reconnecting/)).toBeVisible();
  // By the tenth second of the recording, the file has played its second sentence.
  await expect(getVisibleText(page, /^00:[1-5]\d$/)).toBeVisible();
  link.restore();
  await expect(getVisibleText(page, /dinner together/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, /^Saved to History/)).toBeVisible();
  expect((await getOnlySession(account)).segments).toMatchObject([
    { sourceText: expect.stringMatching(/house is very small/) },
    { sourceText: expect.stringMatching(/brother works in the city/) },
    { sourceText: expect.stringMatching(/eat dinner together/) },
  ]);
  await expect(page.getByTestId('captions').getByText(/brother works/)).toHaveCount(1);
});

test('Transcribe saves the speech without a translation', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'The house is very small.' }]);
  const { page, account } = await openDevice({ microphoneFile });
  await getButton(page, 'Transcribe').click();
  await getButton(page, 'Start transcribing').click();
  await expect(getVisibleText(page, /very small/)).toBeVisible();
  await waitForEndOfSpeech(page);

  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, /^Saved to History/)).toBeVisible();
  expect(await getOnlySession(account)).toMatchObject({
    mode: 'transcription',
    segments: [{ sourceText: expect.stringMatching(/house is very small/), translatedText: '' }],
  });
});

test('acceptance check 7: a two-speaker Pro session shows speakers, sentiment and key phrases', async ({
  openDevice,
}) => {
  const microphoneFile = synthesizeSpeechFile([
    { voice: 'rms', text: 'Thank you for coming, I am very happy with the new delivery schedule.' },
    { voice: 'slt', text: 'That is wonderful news, and our customers love the new product.' },
    { voice: 'rms', text: 'Great, we will sign the contract on Monday morning.' },
  ]);
  const { page } = await openDevice({ plan: 'pro', microphoneFile });
  await startCaptions(page);
  await expect(getVisibleText(page, /Monday morning/)).toBeVisible({ timeout: 60_000 });
  await waitForEndOfSpeech(page);
  await getButton(page, 'Stop').click();

  await getButton(page, 'View in History').click();

  await expect(getVisibleText(page, /^Positive$/)).toBeVisible();
  await expect(getVisibleText(page, /^(new )?delivery schedule$/i)).toBeVisible();
  await expect(getVisibleText(page, /^Speaker \d · \d+:\d\d$/)).toHaveText([
    /^Speaker 1/,
    /^Speaker 2/,
    /^Speaker 1/,
  ]);
});
