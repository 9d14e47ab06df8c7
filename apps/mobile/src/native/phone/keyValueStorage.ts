import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export const phoneKeyValueStorage: KeyValueStorage = createAsyncStorage('tolka');
