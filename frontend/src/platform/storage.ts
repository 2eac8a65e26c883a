import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './capabilities';

export const storage: KeyValueStorage = AsyncStorage;
