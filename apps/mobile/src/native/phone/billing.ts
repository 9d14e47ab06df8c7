import { Platform } from 'react-native';

import { createStoreBilling } from '../../api/storeBilling';
import NativeStore from '../specs/NativeStore';

export const phoneBilling = createStoreBilling(
  NativeStore,
  Platform.OS === 'ios' ? 'app_store' : 'play_store'
);
