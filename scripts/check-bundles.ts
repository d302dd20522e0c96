/** Checks the production export in dist/: no dev code, and bytecode within its budget. */
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 10_000_000;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  assert.ok(bundleName, `${directory} holds no Hermes bytecode`);

  const { sources } = JSON.parse(readFileSync(`${directory}/${bundleName}.map`, 'utf8')) as {
    sources: string[];
  };
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map lacks the entry /index.ts`);
  const devSources = sources.filter((source) => /^\/(dev|test-support)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds dev files`);

  const byteCount = statSync(`${directory}/${bundleName}`).size;
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes, over ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no dev files`);
}
