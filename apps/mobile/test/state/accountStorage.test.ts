import { openAccountStorage } from '../../src/state/accountStorage';
import { createMemoryStorage } from '../support/services';

async function createStoredNote() {
  const device = { keyValueStorage: createMemoryStorage(), secureStorage: createMemoryStorage() };
  const storage = await openAccountStorage(device, 'ana');
  await storage.encrypted.setItem('note', 'chest pain 胸痛');
  return { device, storage };
}

test('a value is readable after the account is opened again', async () => {
  const { device } = await createStoredNote();

  const { encrypted } = await openAccountStorage(device, 'ana');

  expect(await encrypted.getItem('note')).toBe('chest pain 胸痛');
});

test('the stored bytes do not contain the value', async () => {
  const { device } = await createStoredNote();

  const storedValue = await device.keyValueStorage.getItem('account:ana:note');

  expect(Buffer.from(storedValue!, 'base64').includes('chest')).toBe(false);
});

test('a value moved to another key does not decrypt', async () => {
  const { device, storage } = await createStoredNote();
  const storedValue = await device.keyValueStorage.getItem('account:ana:note');
  await device.keyValueStorage.setItem('account:ana:other', storedValue!);

  await expect(storage.encrypted.getItem('other')).rejects.toThrow();
});

test('wiping one account keeps another', async () => {
  const { device, storage } = await createStoredNote();

  await (await openAccountStorage(device, 'ben')).wipe();

  expect(await storage.encrypted.getItem('note')).toBe('chest pain 胸痛');
});

test('a write after the wipe leaves nothing behind', async () => {
  const { device, storage } = await createStoredNote();

  await storage.wipe();
  await storage.encrypted.setItem('late', 'value');

  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
});

test('items restored without their keychain key are discarded', async () => {
  const { device } = await createStoredNote();

  const { encrypted } = await openAccountStorage(
    { ...device, secureStorage: createMemoryStorage() },
    'ana'
  );

  expect(await encrypted.getItem('note')).toBeNull();
});
