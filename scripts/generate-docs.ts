/** Rewrites the generated sections of the pages in docs/. */
import { writeFileSync } from 'node:fs';
import { GENERATED_PAGES, renderPage } from './docs';

for (const path of Object.keys(GENERATED_PAGES)) writeFileSync(path, renderPage(path));
