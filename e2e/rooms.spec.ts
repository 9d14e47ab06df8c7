import { expect, test } from './fixtures';
import { createRoom, joinRoom } from './support/calls';
import { getButton, getVisibleText } from './support/locators';
import { sendMessage } from './support/messaging';
import { interceptSocket, synthesizeSpeechFile } from './support/speech';

test('three participants in three languages share a room', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([{ text: 'I need a table for dinner.' }]);
  const [host, spanish, catalan] = await Promise.all([
    openDevice({ microphoneFile }),
    openDevice({ language: 'es' }),
    openDevice({ language: 'ca' }),
  ]);
  const code = await createRoom(host.page);
  await joinRoom(spanish.page, code);
  await joinRoom(catalan.page, code);
  await expect(getButton(host.page, '3 participants')).toBeVisible();

  await getButton(host.page, 'Speak').click();
  await expect(getVisibleText(spanish.page, /Necesito/)).toBeVisible();
  await expect(getVisibleText(catalan.page, /Necessito/)).toBeVisible();

  await sendMessage(spanish.page, 'La casa es grande.');
  await expect(getVisibleText(host.page, /The house is (big|large)/)).toBeVisible();
  await expect(getVisibleText(catalan.page, /La casa és gran/)).toBeVisible();
});

test('buying a pack sends the blocked message', async ({ page, signIn }) => {
  await signIn({ plan: 'personal', tokenBalance: 0 });
  await createRoom(page);
  await sendMessage(page, 'The house is big.');

  await page.getByRole('button', { name: /^Buy for/ }).click();

  await expect(getVisibleText(page, /You · English/)).toBeVisible();
});

test('a reconnecting participant gets the missed captions', async ({ openDevice }) => {
  const [host, guest] = await Promise.all([openDevice(), openDevice({ language: 'es' })]);
  const socket = await interceptSocket(guest.page);
  await joinRoom(guest.page, await createRoom(host.page));
  await expect(getVisibleText(guest.page, /^Live$/)).toBeVisible();
  await socket.disconnect();
  await sendMessage(host.page, 'The house is big.');
  await expect(getVisibleText(host.page, /You · English/)).toBeVisible();

  socket.restore();

  await expect(getVisibleText(guest.page, /La casa es grande/)).toBeVisible();
});

test('ending the room leaves a guest with the transcript', async ({ openDevice }) => {
  const [host, guest] = await Promise.all([openDevice(), openDevice({ language: 'es' })]);
  const code = await createRoom(host.page);
  await sendMessage(host.page, 'The house is big.');
  await joinRoom(guest.page, code);
  await expect(getVisibleText(guest.page, /La casa es grande/)).toBeVisible();

  await getButton(host.page, '2 participants').click();
  await getButton(host.page, 'End room for everyone').click();
  await getButton(host.page, 'End room').click();

  await getButton(guest.page, 'View transcript').click();
  await expect(getVisibleText(guest.page, /La casa es grande/).first()).toBeVisible();
});

test('words spoken during a disconnect reach the room', async ({ openDevice }) => {
  const microphoneFile = synthesizeSpeechFile([
    { text: 'I need a table for dinner.' },
    { text: 'Good morning.' },
    { text: 'Where is the train station?' },
  ]);
  const [host, guest] = await Promise.all([openDevice({ microphoneFile }), openDevice()]);
  const socket = await interceptSocket(host.page);
  await joinRoom(guest.page, await createRoom(host.page));
  await getButton(host.page, 'Speak').click();
  await expect(getVisibleText(guest.page, /need/)).toBeVisible();

  await socket.disconnect();
  await expect(getVisibleText(host.page, /Reconnecting/)).toBeVisible();
  socket.restore();

  await expect(getVisibleText(guest.page, /train station/)).toBeVisible();
});

test('changing language translates the earlier captions again', async ({ openDevice }) => {
  const [host, guest] = await Promise.all([openDevice(), openDevice({ language: 'es' })]);
  await joinRoom(guest.page, await createRoom(host.page));
  await sendMessage(host.page, 'The house is big.');
  await expect(getVisibleText(guest.page, /La casa es grande/)).toBeVisible();

  await guest.page.getByRole('button', { name: /: Spanish$/ }).click();
  await guest.page.getByPlaceholder(/Search/).fill('Catalan');
  await getVisibleText(guest.page, /^Catalan$/).click();

  await expect(getVisibleText(guest.page, /La casa és gran/)).toBeVisible();
  await expect(getVisibleText(guest.page, /La casa es grande/)).toBeHidden();
});
