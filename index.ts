import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { registerApp } from '@/registerApp';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createLookupServices } from '@/services/lookups';

const clock = { getNow: (): Date => new Date() };

registerApp({
  storage: AsyncStorage,
  clock,
  billing: createStoreBilling(clock.getNow),
  ...createLookupServices(clock.getNow),
  getDeviceLocales: getLocales,
});
