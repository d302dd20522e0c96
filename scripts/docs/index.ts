import { readFileSync } from 'node:fs';
import { replaceSection } from './markdown';
import { renderRateTableCoverage } from './rateTableCoverage';
import { renderToolCatalogue, renderToolCounts } from './toolCatalogue';

/** The renderer of each generated section, by page path and then by marker name. */
export const GENERATED_PAGES: Record<string, Record<string, () => string>> = {
  'docs/rate-tables.md': { coverage: renderRateTableCoverage },
  'docs/tools.md': { counts: renderToolCounts, catalogue: renderToolCatalogue },
};

/** The page at `path`, with its generated sections up to date. */
export function renderPage(path: string): string {
  return Object.entries(GENERATED_PAGES[path] ?? {}).reduce(
    (page, [name, renderSection]) => replaceSection(page, name, renderSection()),
    readFileSync(path, 'utf8'),
  );
}
