import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import { registerApp } from '@/registerApp';
import { DevRoot } from './DevRoot';
import { createFakeBilling } from './fakeBilling';
import { createFakeLookups } from './fakeLookups';

const clock = { getNow: (): Date => new Date() };
const fakes = { billing: createFakeBilling(clock.getNow), ...createFakeLookups(clock.getNow) };

registerApp({ storage: AsyncStorage, clock, getDeviceLocales: getLocales, ...fakes }, (app) =>
  createElement(DevRoot, { fakes, app }),
);
