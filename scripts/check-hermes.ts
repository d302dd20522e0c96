/** Runs the reference cases on a Hermes VM, which lacks built-ins that Node has. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { listOutputs, type PayCase } from './hermes/outputs';

const VM_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const PAY_FIXTURES = 'lib/tax/fixtures/pay';
const SCRIPT_PATH = 'build/hermes/cases.js';

const payCases: PayCase[] = readdirSync(PAY_FIXTURES).flatMap((fileName) =>
  JSON.parse(readFileSync(`${PAY_FIXTURES}/${fileName}`, 'utf8')),
);

const [bundle] = buildSync({
  stdin: {
    contents: `import { listOutputs } from './scripts/hermes/outputs';
      print(JSON.stringify(listOutputs(${JSON.stringify(payCases)})));`,
    resolveDir: process.cwd(),
  },
  // The phone's Hermes has `at`; this older VM does not.
  banner: {
    js: `Object.defineProperty(Array.prototype, 'at', { value(index) { return this[index < 0 ? this.length + index : index]; } });`,
  },
  bundle: true,
  target: 'es2020',
  write: false,
}).outputFiles;

// The runnable VM on npm is older than the phone's, so the bundle is lowered as for that version.
const lowered = transformSync(bundle?.text ?? '', {
  filename: SCRIPT_PATH,
  configFile: false,
  compact: true,
  sourceType: 'script',
  presets: [
    ['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'default' }],
  ],
  caller: { name: 'metro', bundler: 'metro', platform: 'android', isDev: false } as {
    name: string;
  },
});
mkdirSync('build/hermes', { recursive: true });
writeFileSync(SCRIPT_PATH, lowered?.code ?? '');

const vmPath = `node_modules/hermes-engine-cli/${VM_DIRECTORIES[process.platform]}/hermes`;
const hermesOutputs = JSON.parse(
  execFileSync(vmPath, ['-w', SCRIPT_PATH], { encoding: 'utf8', maxBuffer: 2 ** 28 }),
);

// Jest holds Node's outputs to the references, so equal outputs hold Hermes to them too.
const nodeOutputs = Object.entries(listOutputs(payCases));
const mismatches = nodeOutputs.filter(([name, output]) => hermesOutputs[name] !== output);
for (const [name, output] of mismatches) {
  console.error(`${name}\n  Node:   ${output}\n  Hermes: ${hermesOutputs[name]}`);
}
console.log(
  `Hermes: ${nodeOutputs.length - mismatches.length} passed, ${mismatches.length} failed`,
);
process.exitCode = mismatches.length > 0 ? 1 : 0;
