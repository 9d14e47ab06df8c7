import { getLocales } from 'react-native-localize';

import type { Locale } from '../locale';

export const phoneLocale: Locale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
