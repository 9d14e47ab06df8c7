import type { FeatureRoutes } from './types';

export type TranslationParamList = {
  Text: undefined;
};

export const translationRoutes: FeatureRoutes<TranslationParamList> = {
  screens: {},
};
