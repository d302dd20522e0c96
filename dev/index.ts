import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { registerApp } from '@/registerApp';

registerApp({
  storage: AsyncStorage,
  clock: { getNow: () => new Date() },
  getDeviceLocales: getLocales,
});
