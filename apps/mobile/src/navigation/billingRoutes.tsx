import { PackOfferProvider } from '../billing/PackOfferProvider';
import { PlanPickerScreen } from '../screens/PlanPickerScreen';
import type { FeatureRoutes } from './types';

export type BillingParamList = {
  PlanPicker: undefined;
};

export const billingRoutes: FeatureRoutes<BillingParamList> = {
  screens: { PlanPicker: { component: PlanPickerScreen } },
  Provider: PackOfferProvider,
};
