import Languages from 'lucide-react-native/icons/languages';

import { GlossaryScreen } from '../screens/GlossaryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { TextScreen } from '../screens/TextScreen';
import type { FeatureRoutes } from './types';

export type TranslationParamList = {
  Text: { text: string } | undefined;
  Glossary: undefined;
};

export const translationRoutes: FeatureRoutes<TranslationParamList> = {
  screens: { Text: { component: TextScreen }, Glossary: { component: GlossaryScreen } },
  tab: { name: 'Home', component: HomeScreen, icon: Languages, labelKey: 'home.tab' },
};
