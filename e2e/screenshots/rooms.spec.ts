import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { createRoom, joinRoom, openRooms } from '../support/calls';
import { getButton, getVisibleText } from '../support/locators';
import { sendMessage } from '../support/messaging';
import { denyMicrophone, interceptSocket } from '../support/speech';
import { captureScreen } from './capture';

const ADA = { displayName: 'Ada Whitfield' };
const MARIA = { displayName: 'María Ruiz', language: 'es' };
const ROOMS_URL = `${API_URL}/rooms`;

test('rooms', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openRooms(page);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'rooms-empty');

  await Promise.all([api.post('/rooms'), api.post('/rooms')]);
  await getButton(page, 'Back').click();
  await openRooms(page);
  await expect(getVisibleText(page, 'Your rooms')).toBeVisible();
  await captureScreen(page, 'rooms');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'rooms-offline');
});

test('rooms while the list loads', async ({ page, signIn }) => {
  await page.route(ROOMS_URL, () => {});
  await signIn();
  await openRooms(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'rooms-loading');
});

test('rooms with a failed list and an incomplete code', async ({ page, signIn }) => {
  await page.route(ROOMS_URL, route => route.fulfill({ status: 500 }));
  await signIn();
  await joinRoom(page, 'AB3');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'rooms-error');
});

test('a room from creation to a removal', async ({ openDevice }) => {
  const [{ page }, guest] = await Promise.all([openDevice(ADA), openDevice(MARIA)]);
  const code = await createRoom(page);
  await captureScreen(page, 'room-open');

  await joinRoom(guest.page, code);
  await sendMessage(guest.page, 'El tren llega hoy.');
  await expect(getVisibleText(page, /train/)).toBeVisible();
  await sendMessage(page, 'Thank you. I will call you.');
  await expect(getVisibleText(page, /You · English/)).toBeVisible();
  await getButton(page, 'Speak').click();
  await captureScreen(page, 'room-live');
  await captureScreen(guest.page, 'room-typing-only');

  await getButton(page, '2 participants').click();
  await captureScreen(page, 'room-participants');

  await getButton(page, 'Remove María Ruiz').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(guest.page, 'The host removed you')).toBeVisible();
  await captureScreen(guest.page, 'room-removed');
});

test('a room with a long name and right-to-left text', async ({ openDevice }) => {
  const [{ page }, guest] = await Promise.all([
    openDevice({ displayName: 'María de los Ángeles Fernández-Villaverde y Santamaría' }),
    openDevice({ displayName: 'أميرة عبد الرحمن حداد' }),
  ]);
  await joinRoom(guest.page, await createRoom(page));
  await sendMessage(page, 'Welcome.');
  await sendMessage(guest.page, 'مرحباً! يصل القطار إلى Madrid في الساعة 8.');
  await expect(getVisibleText(guest.page, /You · English/)).toBeVisible();
  await captureScreen(guest.page, 'room-long-name');

  await getButton(page, '2 participants').click();
  await captureScreen(page, 'room-long-name-participants');
});

test('a room while the join is pending', async ({ page, signIn }) => {
  await page.routeWebSocket(/socket\.io/, client => {
    const server = client.connectToServer();
    client.onMessage(message => {
      if (!message.includes('room:join')) server.send(message);
    });
  });
  await signIn();
  await joinRoom(page, 'AB3K9X');
  await expect(page.getByRole('heading', { name: 'Room AB3 K9X' })).toBeVisible();
  await captureScreen(page, 'room-loading');
});

test('a room that cannot be joined', async ({ page, signIn }) => {
  await signIn();
  const socket = await interceptSocket(page);
  await joinRoom(page, 'OOOOOO');
  await expect(getVisibleText(page, 'No room has this code')).toBeVisible();
  await captureScreen(page, 'room-not-found');

  await getButton(page, 'Close').click();
  await socket.disconnect();
  await getButton(page, 'Join room').click();
  await expect(getVisibleText(page, 'Couldn’t join the room')).toBeVisible();
  await captureScreen(page, 'room-error');
});

test('a room without a connection', async ({ page, signIn }) => {
  await signIn();
  const socket = await interceptSocket(page);
  await createRoom(page);
  await sendMessage(page, 'Let’s start with the delivery dates.');
  await expect(getVisibleText(page, /You · English/)).toBeVisible();
  await socket.disconnect();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Reconnecting…')).toBeVisible();
  await captureScreen(page, 'room-offline');
});

test('a room without the microphone permission', async ({ page, signIn }) => {
  await denyMicrophone(page);
  await signIn();
  await createRoom(page);
  await getButton(page, 'Speak').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'room-permission');
});
