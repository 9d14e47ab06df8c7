import type { FeatureRoutes } from './types';

export type CallsParamList = Record<never, undefined>;

export const callsRoutes: FeatureRoutes<CallsParamList> = {
  screens: {},
};
