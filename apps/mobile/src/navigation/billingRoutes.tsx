import type { FeatureRoutes } from './types';

export type BillingParamList = {
  PlanPicker: undefined;
};

export const billingRoutes: FeatureRoutes<BillingParamList> = {
  screens: {},
};
