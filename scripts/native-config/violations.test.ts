import { listViolations } from './violations';

const EXCLUSION = '<exclude domain="database" path="." />';
const CAMERA = '<uses-permission android:name="android.permission.CAMERA"/>';
const VALID_CONFIG = {
  androidManifest: `
    <uses-permission android:name="android.permission.INTERNET"/>
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove"/>
    <application android:allowBackup="false" android:dataExtractionRules="@xml/rules">
    <meta-data android:name="expo.modules.updates.ENABLED" android:value="false"/>`,
  moduleManifests: ['<uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" />'],
  dataExtractionRules: `<cloud-backup>${EXCLUSION}</cloud-backup><device-transfer>${EXCLUSION}</device-transfer>`,
  infoPlist: `
    <key>NSAllowsArbitraryLoads</key> <false/>
    <key>RCTAsyncStorageExcludeFromBackup</key> <true/>`,
  expoPlist: '<key>EXUpdatesEnabled</key> <false/>',
  linkedModules: { android: ['store-billing'], ios: ['store-billing'] },
};

function replaceText(name, text, replacement) {
  return { [name]: VALID_CONFIG[name].replace(text, replacement) };
}

test('accepts a configuration that meets every rule', () => {
  expect(listViolations(VALID_CONFIG)).toEqual([]);
});

test.each([
  ['android:allowBackup', replaceText('androidManifest', 'Backup="false"', 'Backup="true"')],
  ['android:dataExtractionRules', replaceText('androidManifest', 'dataExtractionRules', 'label')],
  ['<cloud-backup>', replaceText('dataExtractionRules', EXCLUSION, '')],
  ['<device-transfer>', { dataExtractionRules: `<cloud-backup>${EXCLUSION}</cloud-backup>` }],
  ['updates.ENABLED', replaceText('androidManifest', 'value="false"', 'value="true"')],
  ['READ_EXTERNAL_STORAGE', replaceText('androidManifest', 'tools:node="remove"', '')],
  ['android.permission.CAMERA', { moduleManifests: [CAMERA] }],
  ['<service>', { moduleManifests: ['<service android:name=".Sync"/>'] }],
  ['RCTAsyncStorageExcludeFromBackup', replaceText('infoPlist', '<true/>', '<false/>')],
  ['NSAllowsArbitraryLoads', replaceText('infoPlist', '<false/>', '<true/>')],
  ['EXUpdatesEnabled', replaceText('expoPlist', '<false/>', '<true/>')],
  ['UIBackgroundModes', replaceText('infoPlist', /$/, '<key>UIBackgroundModes</key>')],
  [
    'NSCameraUsageDescription',
    replaceText('infoPlist', /$/, '<key>NSCameraUsageDescription</key>'),
  ],
  ['not linked on ios', { linkedModules: { android: ['store-billing'], ios: [] } }],
  ['expo-updates', { linkedModules: { android: ['store-billing', 'expo-updates'] } }],
])('reports %s', (expectedText, changes) => {
  expect(listViolations({ ...VALID_CONFIG, ...changes })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
