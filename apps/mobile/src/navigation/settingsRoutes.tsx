import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { UsageScreen } from '../screens/UsageScreen';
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
    Usage: { component: UsageScreen },
    Devices: { component: DevicesScreen },
    Export: { component: ExportScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
