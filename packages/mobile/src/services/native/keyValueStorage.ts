// Small persistent values in Async Storage.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../device';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('quadrello');
