import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const namespaces = new Map();

/** The English entry for `key`, or undefined. */
export function findEnglishMessage(key) {
  const [namespace, ...path] = key.split('.');
  if (!namespaces.has(namespace)) {
    const filePath = join(__dirname, `../locales/en/${namespace}.json`);
    namespaces.set(namespace, JSON.parse(readFileSync(filePath, 'utf8')));
  }
  return path.reduce((node, segment) => node?.[segment], namespaces.get(namespace));
}
