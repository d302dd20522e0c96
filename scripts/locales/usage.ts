/** Finds the translation keys that source and data files name. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'context',
  'data',
  'features',
  'lib',
  'services',
  'tools',
];

/** A whole key, or the fixed start of a template such as `settings.mode.${id}`. */
const KEY_PATTERN = /['"`]([a-z][A-Za-z]*(?:\.\w+)*\.?)(['"]|\$\{)/g;
const TOOL_TEXT_PATTERN = /textKey: '([\w.]+)'/g;
/** A publisher such as tax.ny.gov looks like a key. */
const SOURCE_TITLE_PATTERN = /"title": "[^"]*"/g;

export interface KeyUsage {
  keys: Set<string>;
  prefixes: string[];
}

export function findKeyUsage(namespaces: ReadonlySet<string>): KeyUsage {
  const paths = execFileSync('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...SOURCE_DIRECTORIES,
  ])
    .toString()
    .split('\n')
    .filter(
      (path) =>
        /\.(tsx?|json)$/.test(path) &&
        !/\.test\.|fixtures|^data\/cldr/.test(path) &&
        existsSync(path),
    );
  const text = paths.map((path) => readFileSync(path, 'utf8')).join('\n');
  const matches = [
    ...text.replace(TOOL_TEXT_PATTERN, '').replace(SOURCE_TITLE_PATTERN, '').matchAll(KEY_PATTERN),
  ].filter(([, name = '']) => name.includes('.') && namespaces.has(name.split('.')[0] ?? ''));
  const listNames = (isPrefix: boolean): string[] =>
    matches.filter(([, , ending]) => (ending === '${') === isPrefix).map(([, name = '']) => name);
  const toolKeys = [...text.matchAll(TOOL_TEXT_PATTERN)].flatMap(([, textKey]) =>
    ['title', 'summary', 'keywords'].map((name) => `${textKey}.${name}`),
  );
  return { keys: new Set([...listNames(false), ...toolKeys]), prefixes: listNames(true) };
}
