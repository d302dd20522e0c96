import { readFileSync } from 'node:fs';
import { GENERATED_INDEXES } from './indexes';

test.each(Object.entries(GENERATED_INDEXES))('%s is current', (path, renderSource) => {
  expect(readFileSync(path, 'utf8')).toBe(renderSource());
});
