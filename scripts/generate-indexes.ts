/** Writes the modules that list bundled files, since Metro resolves only literal require paths. */
import { writeFileSync } from 'node:fs';
import { GENERATED_INDEXES } from './indexes';

for (const [path, renderSource] of Object.entries(GENERATED_INDEXES)) {
  writeFileSync(path, renderSource());
}
