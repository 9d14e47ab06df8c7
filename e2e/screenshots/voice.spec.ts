import { expect, test } from '../fixtures';
import { getButton, getVisibleText } from '../support/locators';
import {
  denyMicrophone,
  interceptSocket,
  synthesizeSpeechFile,
  waitForEndOfSpeech,
  type SpokenLine,
} from '../support/speech';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

const MEETING: SpokenLine[] = [
  { voice: 'rms', text: 'Thank you for coming. We will start with the delivery dates.' },
  { voice: 'slt', text: 'The first order leaves the factory on Monday morning.' },
  { voice: 'rms', text: 'Good, and the second order should arrive before the end of the month.' },
  { voice: 'slt', text: 'Yes, our customers are very happy with the new product.' },
  { voice: 'slt', text: 'I will send the documents to your office this afternoon.' },
  { voice: 'rms', text: 'Then we can sign the contract tomorrow.' },
];

test('voice', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I would like a glass of water.' }]);
  const { page } = await openDevice({ microphoneFile });
  await getButton(page, 'Voice').click();
  await expect(getVisibleText(page, 'Talk it through')).toBeVisible();
  await captureScreen(page, 'voice-empty');

  await getButton(page, 'Speak English').click();
  await expect(getVisibleText(page, /glass of water/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await getButton(page, 'Finish speaking English').click();
  await getButton(page, 'Type in Spanish').click();
  await page.getByLabel('What do you want to say?').fill('Aquí tiene un vaso de agua fría.');
  await captureScreen(page, 'voice-typing');

  await getButton(page, 'Translate').click();
  await expect(getButton(page, 'Show full screen')).toHaveCount(2);
  await getButton(page, 'Speak English').click();
  await expect(getVisibleText(page, /glass of water/)).toHaveCount(2);
  await captureScreen(page, 'voice-listening');

  await waitForEndOfSpeech(page);
  await getButton(page, 'Finish speaking English').click();
  await getButton(page, 'Face-to-face layout').click();
  await captureScreen(page, 'voice-face-to-face');

  await getButton(page, 'List layout').click();
  await getButton(page, 'Show full screen').last().click();
  await captureScreen(page, 'voice-full-screen');

  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Speak English')).toBeDisabled();
  await captureScreen(page, 'voice-offline');
});

for (const [screenName, tileName, startLabel] of [
  ['voice', 'Voice', 'Speak English'],
  ['captions', 'Live captions', 'Start captions'],
  ['transcribe', 'Transcribe', 'Start transcribing'],
] as const) {
  test(`${screenName} without the microphone permission`, async ({ page, signIn }) => {
    await denyMicrophone(page);
    await signIn();
    await getButton(page, tileName).click();
    await getButton(page, startLabel).click();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await captureScreen(page, `${screenName}-permission`);
  });
}

test('voice with right-to-left text and changed numbers', async ({ page, signIn }) => {
  // The default engines do not translate Arabic, so both responses are replaced.
  await page.route('**/languages', async route => {
    const { items } = await (await route.fetch()).json();
    const spanish = items.find(({ code }: { code: string }) => code === 'es');
    const arabic = {
      ...spanish,
      code: 'ar',
      name: 'Arabic',
      nativeName: 'العربية',
      direction: 'rtl',
    };
    await route.fulfill({ json: { items: [...items, arabic] } });
  });
  const segment = {
    index: 0,
    speakerLabel: null,
    sourceLang: 'ar',
    targetLang: 'en',
    sourceText: 'المحطة في نهاية هذا الشارع، على بعد 200 متر من الصيدلية.',
    translatedText: 'The station is at the end of this street, 20 metres from the pharmacy.',
    valuesPreserved: false,
    startMs: 0,
    endMs: 0,
  };
  const json = { sessionId: crypto.randomUUID(), segment, tokensUsed: 1 };
  await page.route('**/speech/turns', route => route.fulfill({ json }));
  await signIn();
  await page.getByRole('button', { name: /: Spanish$/ }).click();
  await page.getByPlaceholder(/Search/).fill('Arabic');
  await page.getByRole('button', { name: /^Arabic/ }).click();
  await getButton(page, 'Voice').click();
  await getButton(page, 'Type in Arabic').click();
  await page.getByLabel('What do you want to say?').fill(segment.sourceText);
  await getButton(page, 'Translate').click();
  await expect(getButton(page, 'Show full screen')).toBeVisible();
  await captureScreen(page, 'voice-right-to-left');

  await getButton(page, 'Face-to-face layout').click();
  await captureScreen(page, 'voice-right-to-left-face-to-face');
});

test('live captions', async ({ openDevice }) => {
  const { page } = await openDevice({ microphoneFile: synthesizeSpeechFile(MEETING) });
  const link = await interceptSocket(page);
  await getButton(page, 'Live captions').click();
  await expect(getVisibleText(page, 'Follow every word')).toBeVisible();
  await captureScreen(page, 'captions-empty');

  await getButton(page, 'Swap languages').click();
  await expect(getVisibleText(page, 'Tolka can’t listen to Spanish')).toBeVisible();
  await captureScreen(page, 'captions-unavailable');

  await getButton(page, 'Swap languages').click();
  await getButton(page, 'Start captions').click();
  await expect(getVisibleText(page, /Good,? and the second/)).toBeVisible();
  await captureScreen(page, 'captions-live');

  await link.disconnect();
  await expect(getVisibleText(page, /^Reconnecting/)).toBeVisible();
  await captureScreen(page, 'captions-reconnecting');

  link.restore();
  await expect(getVisibleText(page, /sign the contract/)).toBeVisible();
  await expect(getVisibleText(page, 'Speaker 1')).toHaveCount(3);
  await page.getByTestId('captions').hover();
  await page.mouse.wheel(0, -400);
  await expect(getButton(page, 'Go to newest')).toBeVisible();
  await captureScreen(page, 'captions-scrolled-back');

  await getButton(page, 'Go to newest').click();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'View in History')).toBeVisible();
  await captureScreen(page, 'captions-saved');
});

test('transcribe', async ({ openDevice }) => {
  const { page } = await openDevice({
    microphoneFile: synthesizeSpeechFile(MEETING),
    tokenBalance: 3,
  });
  await getButton(page, 'Transcribe').click();
  await expect(getVisibleText(page, 'Turn speech into text')).toBeVisible();
  await captureScreen(page, 'transcribe-empty');

  await getButton(page, 'Start transcribing').click();
  await expect(getVisibleText(page, /first order/)).toBeVisible();
  await captureScreen(page, 'transcribe-low-balance');

  await expect(page.getByRole('dialog', { name: 'Not enough tokens' })).toBeVisible();
  await captureScreen(page, 'transcribe-no-tokens');
});

test('transcribe before any speech', async ({ openDevice }) => {
  const { page } = await openDevice({ microphoneFile: synthesizeSpeechFile([]) });
  await getButton(page, 'Transcribe').click();
  await getButton(page, 'Start transcribing').click();
  await expect(getVisibleText(page, /^00:\d\d$/)).toBeVisible();
  await captureScreen(page, 'transcribe-listening');
});

testDataStates('transcribe', async ({ page, signIn, interceptRequests }) => {
  await interceptRequests();
  await signIn();
  await getButton(page, 'Transcribe').click();
});
