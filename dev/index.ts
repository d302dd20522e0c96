import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { registerApp } from '@/registerApp';
import { createFakeBilling } from './fakeBilling';
import { createFakeLookups } from './fakeLookups';

const clock = { getNow: (): Date => new Date() };

registerApp({
  storage: AsyncStorage,
  clock,
  billing: createFakeBilling(clock.getNow),
  ...createFakeLookups(clock.getNow),
  getDeviceLocales: getLocales,
});
