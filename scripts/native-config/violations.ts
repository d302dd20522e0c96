/** The privacy rules that the generated Android and iOS projects must meet. */
export interface NativeConfig {
  androidManifest: string;
  /** The manifests of the linked Android modules, which the build merges into the app's. */
  moduleManifests: string[];
  dataExtractionRules: string;
  infoPlist: string;
  expoPlist: string;
  /** The names of the linked native modules on each platform. */
  linkedModules: Record<'android' | 'ios', string[]>;
}

const ALLOWED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const FORBIDDEN_MODULES =
  /analytics|background|bugsnag|crashlytics|firebase|insights|notifications|sentry|task-manager|tracking|updates/;
const BILLING_MODULE = 'store-billing';

/** The permissions that remain after the manifest merger applies `tools:node="remove"`. */
function listPermissions(manifests: string[]): string[] {
  const elements = manifests.join('').match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (element: string): string => /android:name="(.+?)"/.exec(element)?.[1] ?? element;
  const removedNames = elements.filter((item) => item.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name));
}

function hasPlistValue(plist: string, key: string, value: boolean): boolean {
  return new RegExp(`<key>${key}</key>\\s*<${value}/>`).test(plist);
}

function excludesDatabase(rules: string, section: string): boolean {
  const content = new RegExp(`<${section}>([^]*)</${section}>`).exec(rules)?.[1];
  return content?.includes('<exclude domain="database" path="."') ?? false;
}

function listAndroidViolations(config: NativeConfig): (string | false)[] {
  const { androidManifest, moduleManifests, dataExtractionRules } = config;
  const manifests = [androidManifest, ...moduleManifests];
  return [
    !androidManifest.includes('android:allowBackup="false"') && 'android:allowBackup is not false',
    !androidManifest.includes('android:dataExtractionRules=') &&
      'android:dataExtractionRules is not set',
    ...['cloud-backup', 'device-transfer'].map(
      (section) =>
        !excludesDatabase(dataExtractionRules, section) &&
        `<${section}> does not exclude the database domain`,
    ),
    !androidManifest.includes('updates.ENABLED" android:value="false"') &&
      'expo.modules.updates.ENABLED is not false',
    manifests.some((manifest) => /<(service|receiver)\b/.test(manifest)) &&
      'An Android manifest declares a <service> or <receiver>',
    ...listPermissions(manifests)
      .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
      .map((name) => `${name} is not in android.blockedPermissions`),
  ];
}

function listIosViolations({ infoPlist, expoPlist }: NativeConfig): (string | false)[] {
  return [
    !hasPlistValue(infoPlist, 'RCTAsyncStorageExcludeFromBackup', true) &&
      'RCTAsyncStorageExcludeFromBackup is not true',
    !hasPlistValue(infoPlist, 'NSAllowsArbitraryLoads', false) &&
      'NSAllowsArbitraryLoads is not false',
    !hasPlistValue(expoPlist, 'EXUpdatesEnabled', false) && 'EXUpdatesEnabled is not false',
    ...(infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g) ?? []).map(
      (key) => `Info.plist declares ${key}`,
    ),
  ];
}

function listModuleViolations({ linkedModules }: NativeConfig): (string | false)[] {
  return Object.entries(linkedModules).flatMap(([platform, names]) => [
    // Autolinking omits a local module without a podspec or build.gradle, and reports nothing.
    !names.includes(BILLING_MODULE) && `${BILLING_MODULE} is not linked on ${platform}`,
    ...names
      .filter((name) => FORBIDDEN_MODULES.test(name))
      .map((name) => `${name} is linked on ${platform}`),
  ]);
}

export function listViolations(config: NativeConfig): string[] {
  return [
    ...listAndroidViolations(config),
    ...listIosViolations(config),
    ...listModuleViolations(config),
  ].filter((violation) => violation !== false);
}
