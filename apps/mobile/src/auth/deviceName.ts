import { Platform } from 'react-native';

/** Labels this sign-in in the account's device list. */
export function getDeviceName(): string | undefined {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.OS === 'android' ? Platform.constants.Model : undefined;
}
