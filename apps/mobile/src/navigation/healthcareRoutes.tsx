import type { FeatureRoutes } from './types';

export type HealthcareParamList = Record<never, undefined>;

export const healthcareRoutes: FeatureRoutes<HealthcareParamList> = {
  screens: {},
};
