jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Metro bundles the sheet's source. The worklets of its CommonJS build capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

// expo-router/testing-library registers the Reanimated mock, which breaks the bottom sheet.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

// The test renderer has no native views, so every sheet that scrolls would print this warning.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...details);
};
