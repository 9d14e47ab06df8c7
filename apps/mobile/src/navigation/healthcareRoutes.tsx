import { HealthcareProvider } from '../healthcare/HealthcareProvider';
import { HealthcareScreen } from '../screens/HealthcareScreen';
import type { FeatureRoutes } from './types';

/** Link to this only for a healthcare account. */
export type HealthcareParamList = {
  Healthcare: undefined;
};

export const healthcareRoutes: FeatureRoutes<HealthcareParamList> = {
  screens: { Healthcare: { component: HealthcareScreen } },
  Provider: HealthcareProvider,
};
