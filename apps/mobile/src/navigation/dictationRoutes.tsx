import type { FeatureRoutes } from './types';

export type DictationParamList = Record<never, undefined>;

export const dictationRoutes: FeatureRoutes<DictationParamList> = {
  screens: {},
};
