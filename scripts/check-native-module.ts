/** Checks what can be checked of modules/store-billing without Xcode or the Android SDK. */
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import moduleConfig from '../modules/store-billing/expo-module.config.json';

const ROOT_DIRECTORY = join(__dirname, '..');
const MODULE_NAME = 'store-billing';
const SWIFT_DIRECTORY = join(ROOT_DIRECTORY, 'modules', MODULE_NAME, 'ios');

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return node.children().map(findSyntaxError).find(Boolean) ?? (isError ? node : undefined);
}

function listSwiftProblems(): string[] {
  registerDynamicLanguage({ swift });
  const fileNames = readdirSync(SWIFT_DIRECTORY).filter((name) => name.endsWith('.swift'));
  if (fileNames.length === 0) return [`${SWIFT_DIRECTORY} contains no Swift file`];
  return fileNames.flatMap((fileName) => {
    const source = readFileSync(join(SWIFT_DIRECTORY, fileName), 'utf8');
    const error = findSyntaxError(parse('swift', source).root());
    return error ? [`${fileName}:${error.range().start.line + 1} has a syntax error`] : [];
  });
}

/** Autolinking silently omits a module that lacks its podspec or build.gradle. */
function listAutolinkingProblems(platform: 'apple' | 'android'): string[] {
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const linkedModule = modules.find(({ packageName }) => packageName === MODULE_NAME);
  return moduleConfig[platform].modules
    .filter((className) => !JSON.stringify(linkedModule ?? {}).includes(`"${className}"`))
    .map((className) => `Autolinking for platform "${platform}" does not find ${className}`);
}

const problems = [
  ...listSwiftProblems(),
  ...listAutolinkingProblems('apple'),
  ...listAutolinkingProblems('android'),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${MODULE_NAME}: the Swift parses, and autolinking finds it on both platforms`);
}
