import type { FeatureRoutes } from './types';

export type OrganizationParamList = Record<never, undefined>;

export const organizationRoutes: FeatureRoutes<OrganizationParamList> = {
  screens: {},
};
