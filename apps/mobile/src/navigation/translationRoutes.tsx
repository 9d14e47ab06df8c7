import Languages from 'lucide-react-native/icons/languages';

import { HomeScreen } from '../screens/HomeScreen';
import { TextScreen } from '../screens/TextScreen';
import type { FeatureRoutes } from './types';

export type TranslationParamList = {
  Text: { text: string } | undefined;
};

export const translationRoutes: FeatureRoutes<TranslationParamList> = {
  screens: { Text: { component: TextScreen } },
  tab: { name: 'Home', component: HomeScreen, icon: Languages, labelKey: 'home.tab' },
};
