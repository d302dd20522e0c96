/** Flattens the source groups into the rows of one virtualized list. */
import { sortOptions } from '@/components/sheets/OptionSheet';
import type { Language } from '@/constants/languages';
import type { Translate } from '@/lib/translator';
import { listSourceGroups, type SourceEntry, type SourceGroup } from './sourceGroups';

export interface SourceSection {
  /** A translation key. */
  title: string;
  groups: SourceGroup[];
}

/** What the list shows of a group. It is closed while `entries` is empty. */
export interface GroupView {
  group: SourceGroup;
  entries: SourceEntry[];
  totalCount: number;
}

export type SourceRow = { key: string } & (
  | { type: 'label'; text: string }
  | { type: 'group'; group: SourceGroup; isOpen: boolean }
  | { type: 'link'; entry: SourceEntry; isLast: boolean }
  | { type: 'showAll'; group: SourceGroup; totalCount: number }
);

/** The user's country, then the sources for every country, then the other countries by name. */
export function listSections(country: string, t: Translate, language: Language): SourceSection[] {
  const groups = listSourceGroups();
  const otherGroups = groups
    .filter((group) => group.country !== undefined && group.country !== country)
    .map((group) => ({ ...group, label: t(group.title) }));
  return [
    {
      title: 'about.sources.yourCountry',
      groups: groups.filter((group) => group.country === country),
    },
    { title: 'about.sources.everyCountry', groups: groups.filter((group) => !group.country) },
    { title: 'about.sources.otherCountries', groups: sortOptions(otherGroups, language) },
  ].filter((section) => section.groups.length > 0);
}

export function listGroupRows({ group, entries, totalCount }: GroupView): SourceRow[] {
  const isOpen = entries.length > 0;
  const isTruncated = isOpen && entries.length < totalCount;
  const rows: SourceRow[] = [
    { type: 'group', key: group.id, group, isOpen },
    ...entries.map((entry, index) => ({
      type: 'link' as const,
      key: `${group.id} ${entry.url}`,
      entry,
      isLast: !isTruncated && index === entries.length - 1,
    })),
  ];
  if (isTruncated) rows.push({ type: 'showAll', key: `${group.id} showAll`, group, totalCount });
  return rows;
}

/** For example `irs.gov`, so that people see whose page a link opens. */
export function getHostName(url: string): string {
  return url.replace(/^https:\/\/(?:www\.)?([^/?#]+).*$/, '$1');
}
