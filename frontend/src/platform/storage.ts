import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../sync/surroundings';

export const storage: KeyValueStorage = AsyncStorage;
