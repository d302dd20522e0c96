/** Runs `expo prebuild` on a temporary copy of the project, and reads what it generates. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import appConfig from '@/app.json';
import type { NativeConfig } from './violations';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

interface LinkedModule {
  name: string;
  /** The module's Android project. */
  sourceDirectories: string[];
}

function runNodeScript(script: string, args: string[], directory = '.'): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin', script), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

/** Expo modules and React Native libraries are linked by separate commands. */
function listLinkedModules(platform: 'android' | 'ios'): LinkedModule[] {
  const runAutolinking = (command: string): string =>
    runNodeScript('autolinking', [command, '--platform', platform, '--json']);
  const expoModules: { packageName: string; projects?: { sourceDir: string }[] }[] = JSON.parse(
    runAutolinking('resolve'),
  ).modules;
  const libraries: Record<string, { root: string }> = JSON.parse(
    runAutolinking('react-native-config'),
  ).dependencies;
  return [
    ...expoModules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      sourceDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(libraries).map(([name, { root }]) => ({
      name,
      sourceDirectories: [join(root, 'android')],
    })),
  ];
}

/** A missing file reads as empty, and so fails the rules about its content. */
function readText(...segments: string[]): string {
  const path = join(...segments);
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

export function generateNativeConfig(): NativeConfig {
  const directory = mkdtempSync(join(tmpdir(), 'sumwell-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS) cpSync(path, join(directory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
    runNodeScript('cli', ['prebuild', '--no-install'], directory);

    const androidDirectory = join(directory, 'android/app/src/main');
    const iosDirectory = join(directory, 'ios', appConfig.expo.name);
    const androidModules = listLinkedModules('android');
    return {
      androidManifest: readText(androidDirectory, 'AndroidManifest.xml'),
      moduleManifests: androidModules
        .flatMap(({ sourceDirectories }) => sourceDirectories)
        .map((sourceDirectory) => readText(sourceDirectory, 'src/main/AndroidManifest.xml')),
      dataExtractionRules: readText(androidDirectory, 'res/xml/data_extraction_rules.xml'),
      infoPlist: readText(iosDirectory, 'Info.plist'),
      expoPlist: readText(iosDirectory, 'Supporting/Expo.plist'),
      linkedModules: {
        android: androidModules.map(({ name }) => name),
        ios: listLinkedModules('ios').map(({ name }) => name),
      },
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
