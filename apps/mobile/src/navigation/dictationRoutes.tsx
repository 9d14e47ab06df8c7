import { DictationProvider } from '../dictation/DictationProvider';
import { DictationDisclosureScreen } from '../screens/DictationDisclosureScreen';
import { DictationScreen } from '../screens/DictationScreen';
import type { FeatureRoutes } from './types';

/** Link to these only where `services.dictation` is not null. */
export type DictationParamList = {
  Dictation: undefined;
  DictationDisclosure: undefined;
};

export const dictationRoutes: FeatureRoutes<DictationParamList> = {
  screens: {
    Dictation: { component: DictationScreen },
    DictationDisclosure: { component: DictationDisclosureScreen },
  },
  Provider: DictationProvider,
};
