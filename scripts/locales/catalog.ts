/** Reads the translation files as flat maps. */
import { readFileSync } from 'node:fs';
import { listJsonNames } from '../indexes/files';

/** A string, or its plural forms by CLDR category. */
export type Entry = string | Record<string, string>;

const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

function isPlural(node: object): boolean {
  return 'other' in node && Object.keys(node).every((name) => PLURAL_CATEGORIES.includes(name));
}

function flattenNode(key: string, node: string | object): [string, Entry][] {
  if (typeof node === 'string' || isPlural(node)) return [[key, node as Entry]];
  return Object.entries(node).flatMap(([name, child]) => flattenNode(`${key}.${name}`, child));
}

export function readEntries(language: string): Map<string, Entry> {
  return new Map(
    listJsonNames(`locales/${language}`).flatMap((namespace) =>
      flattenNode(
        namespace,
        JSON.parse(readFileSync(`locales/${language}/${namespace}.json`, 'utf8')),
      ),
    ),
  );
}

export function listForms(entry: Entry): string[] {
  return typeof entry === 'string' ? [entry] : Object.values(entry);
}
