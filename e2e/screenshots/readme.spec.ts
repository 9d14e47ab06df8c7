// The scenes of docs/images/screens.png.
import { expect, test } from '../fixtures';
import { chooseFile } from '../support/files';
import { createTextSessions } from '../support/history';
import { getButton, getVisibleText } from '../support/locators';
import { synthesizeSpeechFile, waitForEndOfSpeech } from '../support/speech';
import { captureScreen } from './capture';

const MENU_HTML = `
  <body style="margin: 0; padding: 70px; background: #f5efdf; color: #2b2118; font: 38px/2.5 serif">
    <h1 style="margin: 0; text-align: center; color: #8a1c1c; font-size: 64px">Menu of the day</h1>
    <table style="width: 100%; font: inherit">
      <tr><td>Tomato soup<td align="right">6.50
      <tr><td>Bread and cheese<td align="right">5.00
      <tr><td>Green salad<td align="right">7.50
      <tr><td>Chicken with rice<td align="right">14.50
      <tr><td>Chocolate cake<td align="right">5.50
      <tr><td>Coffee with milk<td align="right">2.50
    </table>
  </body>`;

test('home and voice', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'We have a reservation for two people.' }]);
  const { page, account } = await openDevice({ microphoneFile });
  await createTextSessions(account, ['I would like a glass of water.']);
  await page.reload();
  await expect(getButton(page, 'See all')).toBeVisible();
  await captureScreen(page, 'readme-home');

  await getButton(page, 'Voice').click();
  await getButton(page, 'Speak English').click();
  await expect(getVisibleText(page, /two people/)).toBeVisible();
  await waitForEndOfSpeech(page);
  await getButton(page, 'Finish speaking English').click();
  await getButton(page, 'Type in Spanish').click();
  await page
    .getByLabel('What do you want to say?')
    .fill('Muchas gracias. La mesa está en el jardín.');
  await getButton(page, 'Translate').click();
  await expect(getButton(page, 'Show full screen')).toHaveCount(2);
  await expect(getButton(page, 'Stop playback')).toBeHidden();
  await captureScreen(page, 'readme-voice');
});

test('live captions', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([
    { voice: 'rms', text: 'We have three new customers.' },
    { voice: 'slt', text: 'The price is very good.' },
    { voice: 'rms', text: 'Our company needs more time for the project.' },
    { voice: 'slt', text: 'Then we can sign the contract tomorrow.' },
  ]);
  const { page } = await openDevice({ microphoneFile });
  await getButton(page, 'Live captions').click();
  await getButton(page, 'Start captions').click();
  await expect(getVisibleText(page, /contrato mañana\./)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'readme-captions');
});

test('photo', async ({ page, signIn, context }) => {
  const menuPage = await context.newPage();
  await menuPage.setViewportSize({ width: 700, height: 950 });
  await menuPage.setContent(MENU_HTML);
  const buffer = await menuPage.screenshot({ scale: 'css' });
  await menuPage.close();

  await signIn();
  await getButton(page, 'Image').click();
  await chooseFile(page, 'Choose from gallery', {
    name: 'menu.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(page.getByRole('img', { name: 'Picture of the translation' }).first()).toBeVisible();
  await captureScreen(page, 'readme-photo');
});
