import type { Locale } from '../native/locale';
import { getDeviceName } from './deviceName';

/** The device's name, and the language that a new account gets. */
export function getSignInDetails(locale: Locale) {
  return { deviceName: getDeviceName(), language: locale.getLanguageTags()[0]?.split('-')[0] };
}
