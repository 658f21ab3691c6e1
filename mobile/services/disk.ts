import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WebStorage } from 'redux-persist';

export const disk: WebStorage = AsyncStorage;
