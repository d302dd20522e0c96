import { useMemo, useState } from 'react';
import { useToday } from '@/context/app';
import { loadCatalog, useLocalization } from '@/context/locale';
import { asCount } from '@/lib/quantity';
import { createSearch } from '@/lib/search';
import { createTranslator } from '@/lib/translator';
import type { SourceGroup } from './sourceGroups';
import {
  getHostName,
  listGroupRows,
  listSections,
  type GroupView,
  type SourceRow,
} from './sourceRows';

/** How many of its sources the user's country shows at first. */
const PREVIEW_COUNT = 4;

interface SourceRows {
  rows: SourceRow[];
  /** 0 closes the group, and Infinity shows all of it. */
  setVisibleCount: (groupId: string, visibleCount: number) => void;
}

/** The groups with a match, in the user's language or English. The first search loads every group. */
function useMatches(groups: SourceGroup[], query: string): GroupView[] | undefined {
  const { t, locale } = useLocalization();
  const today = useToday();
  const isSearching = query.trim() !== '';
  const searches = useMemo(() => {
    if (!isSearching) return undefined;
    const translateToEnglish = createTranslator({ ...locale, language: 'en' }, loadCatalog('en'));
    return groups.map((group) => ({
      group,
      search: createSearch(group.loadEntries(today), ({ title, url, usages }) => [
        title,
        getHostName(url),
        ...[...usages, group.title].flatMap((text) => [t(text), translateToEnglish(text)]),
      ]),
    }));
  }, [isSearching, groups, today, t, locale]);
  return searches?.flatMap(({ group, search }) => {
    const entries = search(query);
    return entries.length > 0 ? { group, entries, totalCount: entries.length } : [];
  });
}

export function useSourceRows(query: string): SourceRows {
  const { t, locale } = useLocalization();
  const today = useToday();
  const [visibleCounts, setVisibleCounts] = useState({ [locale.region]: PREVIEW_COUNT });
  const sections = useMemo(() => listSections(locale.region, t, locale.language), [t, locale]);
  const groups = useMemo(() => sections.flatMap((section) => section.groups), [sections]);
  const matches = useMatches(groups, query);

  const getView = (group: SourceGroup): GroupView => {
    const visibleCount = visibleCounts[group.id] ?? 0;
    const entries = visibleCount > 0 ? group.loadEntries(today) : [];
    return { group, entries: entries.slice(0, visibleCount), totalCount: entries.length };
  };
  const listRows = (label: string, views: GroupView[]): SourceRow[] =>
    views.length > 0
      ? [{ type: 'label', key: label, text: label }, ...views.flatMap(listGroupRows)]
      : [];
  const matchCount = matches?.flatMap(({ entries }) => entries).length ?? 0;

  return {
    rows: matches
      ? listRows(t(asCount('about.sources.matchCount', matchCount)), matches)
      : sections.flatMap((section) => listRows(t(section.title), section.groups.map(getView))),
    setVisibleCount: (groupId, visibleCount) =>
      setVisibleCounts({ ...visibleCounts, [groupId]: visibleCount }),
  };
}
