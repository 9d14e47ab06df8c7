import { OrganizationProvider } from '../organization/OrganizationProvider';
import { AuditLogScreen } from '../screens/AuditLogScreen';
import { OrganizationScreen } from '../screens/OrganizationScreen';
import { SsoSettingsScreen } from '../screens/SsoSettingsScreen';
import type { FeatureRoutes } from './types';

export type OrganizationParamList = {
  Organization: undefined;
  SsoSettings: undefined;
  AuditLog: undefined;
};

export const organizationRoutes: FeatureRoutes<OrganizationParamList> = {
  screens: {
    Organization: { component: OrganizationScreen },
    SsoSettings: { component: SsoSettingsScreen },
    AuditLog: { component: AuditLogScreen },
  },
  Provider: OrganizationProvider,
};
