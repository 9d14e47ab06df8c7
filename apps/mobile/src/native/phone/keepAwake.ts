import InCallManager from 'react-native-incall-manager';

import type { KeepAwake } from '../keepAwake';

export const phoneKeepAwake: KeepAwake = {
  setEnabled: isEnabled => InCallManager.setKeepScreenOn(isEnabled),
};
