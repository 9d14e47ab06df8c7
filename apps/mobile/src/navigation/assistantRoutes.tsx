import type { FeatureRoutes } from './types';

export type AssistantParamList = Record<never, undefined>;

export const assistantRoutes: FeatureRoutes<AssistantParamList> = {
  screens: {},
};
