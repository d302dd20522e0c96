import { existsSync, readdirSync } from 'node:fs';

/** Sorted base names of the JSON files in `directory`; empty when it does not exist. */
export function listJsonNames(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => fileName.replace(/\.json$/, ''))
    .sort();
}
