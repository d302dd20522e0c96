import englishNames from '@/data/cldr/names/en.json';
import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import { createTranslator } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { ALL_TOOLS, type Tool } from '@/tools/registry';
import { renderTable } from './markdown';

const countryNames: Record<string, string> = englishNames.region;

const translate = createTranslator(
  { language: 'en', region: 'US', digitStyle: 'latin' },
  TRANSLATION_LOADERS.en(),
);

const GROUP_TITLES: Record<Tool['group'], string> = {
  everyday: 'Everyday',
  pay: 'Pay',
  planning: 'Planning',
  national: 'National',
  subscriber: 'Subscriber',
};

/** The countries whose bundled figures `tool` calculates with. Only two groups are counted. */
function countEditions(tool: Tool): number {
  if (tool.group === 'pay') return tool.usesRateTable ? RATE_TABLE_COUNTRIES.length : 0;
  return tool.group === 'national' && tool.load?.().getDataSet ? 1 : 0;
}

export function countAllEditions(tools: readonly Tool[]): number {
  return tools.reduce((total, tool) => total + countEditions(tool), 0);
}

function listCells(tool: Tool): string[] {
  return [
    ...(tool.group === 'national' ? [countryNames[tool.country ?? ''] ?? ''] : []),
    translate(`${tool.textKey}.title`),
    translate(`${tool.textKey}.summary`),
    `\`${tool.id}\``,
  ];
}

function listGroups(): { group: string; title: string; tools: Tool[] }[] {
  return Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({
      group,
      title,
      tools: ALL_TOOLS.filter((tool) => tool.group === group),
    }))
    .filter(({ tools }) => tools.length > 0);
}

export function renderToolCounts(): string {
  const rows = [...listGroups(), { title: '**All**', tools: ALL_TOOLS }].map(({ title, tools }) => [
    title,
    String(tools.length),
    String(countAllEditions(tools)),
  ]);
  return renderTable(['Group', 'Distinct tools', 'Country editions'], rows);
}

export function renderToolCatalogue(): string {
  return listGroups()
    .map(({ group, title, tools }) => {
      const headings = [...(group === 'national' ? ['Country'] : []), 'Tool', 'Summary', 'Id'];
      return `### ${title}\n\n${renderTable(headings, tools.map(listCells))}`;
    })
    .join('\n\n');
}
