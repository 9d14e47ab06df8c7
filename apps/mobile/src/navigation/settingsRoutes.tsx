import { SettingsScreen } from '../screens/SettingsScreen';
import type { FeatureRoutes } from './types';

export type SettingsParamList = {
  Settings: undefined;
  Usage: undefined;
  Devices: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  screens: {
    Settings: { component: SettingsScreen },
  },
};
