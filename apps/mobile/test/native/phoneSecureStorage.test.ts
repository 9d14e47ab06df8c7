import { getAllGenericPasswordServices } from 'react-native-keychain';

import { phoneSecureStorage } from '../../src/native/phone/secureStorage';

jest.mock('react-native-keychain', () => ({ getAllGenericPasswordServices: jest.fn() }));

test('listing keys shows no biometric prompt', async () => {
  await phoneSecureStorage.getAllKeys();

  expect(getAllGenericPasswordServices).toHaveBeenCalledWith({ skipUIAuth: true });
});
