import { execFileSync } from 'node:child_process';
import { ALL_TOOLS } from './registry';

/** The project files that `code` loads in a new process. */
function listLoadedFiles(code) {
  const script = `${code}; console.log(JSON.stringify(Object.keys(require.cache)))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script]);
  return JSON.parse(output.toString()).map((path) =>
    path.slice(process.cwd().length + 1).replaceAll('\\', '/'),
  );
}

const isDefinitionOrFigures = (path) =>
  /^(tools\/(?!registry|entries\/)|data\/(rate-tables|national)\/)/.test(path);

test('has at least 105 tools', () => {
  expect(ALL_TOOLS.length).toBeGreaterThanOrEqual(105);
});

test('has at least 50 national tools', () => {
  expect(ALL_TOOLS.filter(({ group }) => group === 'national').length).toBeGreaterThanOrEqual(50);
});

test('listing the tools loads no definition and no rate table', () => {
  const files = listLoadedFiles("require('./tools/registry.ts').listTools('US')");

  expect(files.filter(isDefinitionOrFigures)).toEqual([]);
});

test('opening a tool loads its definition', () => {
  const files = listLoadedFiles("require('./tools/registry.ts').listTools('US')[0].load()");

  expect(files.filter(isDefinitionOrFigures)).toContain('tools/everyday/tip.ts');
});
