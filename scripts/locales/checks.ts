/** Each check lists the keys of one language that break a rule. */
import { readFileSync } from 'node:fs';
import { openSync, type Font } from 'fontkit';
import * as pluralCategories from 'make-plural/pluralCategories';
import { LANGUAGES, type Language } from '@/constants/languages';
import { listForms, readEntries, type Entry } from './catalog';

const PLACEHOLDER = /%\{\w+\}/g;

/** Acronyms and symbols have a capital after their first letter, or fewer than four letters. */
const LATIN_WORD = /(?<![A-Za-z])[A-Za-z][a-z]{3,}(?![A-Za-z])/g;

/** Search keywords are never shown, and include English on purpose. */
const KEYWORDS_KEY = /\.keywords$/;

const english = readEntries('en');

function listViolations(
  language: Language,
  findViolation: (entry: Entry, source: Entry, key: string) => unknown,
): string[] {
  return [...readEntries(language)].flatMap(([key, entry]) => {
    const violation = english.has(key) && findViolation(entry, english.get(key) as Entry, key);
    return violation ? [violation === true ? key : `${key}: ${violation}`] : [];
  });
}

function findKeyMismatches(language: Language): string[] {
  const entries = readEntries(language);
  const isFilled = (key: string): boolean =>
    listForms(entries.get(key) ?? '').every((form) => form.trim() !== '');
  return [
    ...[...english.keys()].filter((key) => !isFilled(key)),
    ...[...entries.keys()].filter((key) => !english.has(key)),
  ];
}

function findPlaceholderMismatches(language: Language): string[] {
  const listPlaceholders = (text = ''): string =>
    [...new Set(text.match(PLACEHOLDER))].sort().join();
  return listViolations(language, (entry, source) =>
    listForms(entry).some(
      (form) => listPlaceholders(form) !== listPlaceholders(listForms(source).at(-1)),
    ),
  );
}

function findPluralMismatches(language: Language): string[] {
  const listCategories = (entry: Entry): string =>
    typeof entry === 'string' ? '' : Object.keys(entry).sort().join();
  const expected = [...pluralCategories[language].cardinal].sort().join();
  return listViolations(
    language,
    (entry, source) => listCategories(entry) !== (typeof source === 'string' ? '' : expected),
  );
}

/** Chinese uses the system font. */
function findMissingGlyphs(language: Language): string[] {
  const { script } = LANGUAGES[language];
  if (script === 'han') return [];
  const family = script === 'latin' ? 'space-grotesk' : `noto-sans-${script}`;
  const fileName = family.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());
  const font = openSync(
    `node_modules/@expo-google-fonts/${family}/500Medium/${fileName}_500Medium.ttf`,
  ) as Font;
  const isMissing = (character: string): boolean =>
    character !== '\n' && !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  return listViolations(
    language,
    (entry, _, key) =>
      !KEYWORDS_KEY.test(key) && [...listForms(entry).join('')].filter(isMissing).join(''),
  );
}

/** A Latin script shares words with English, so there only a wholly unchanged string is suspect. */
function findEnglishText(language: Language): string[] {
  if (language === 'en') return [];
  const { sharedWords } = JSON.parse(readFileSync(`docs/glossaries/${language}.json`, 'utf8'));
  const allowedWords = new Set<string>(sharedWords.map((word: string) => word.toLowerCase()));
  const isLatin = LANGUAGES[language].script === 'latin';
  return listViolations(language, (entry, source, key) => {
    if (KEYWORDS_KEY.test(key) || (isLatin && key.startsWith('places.'))) return false;
    const suspectForms = listForms(entry).filter(
      (form) => !isLatin || listForms(source).includes(form),
    );
    const words = suspectForms.join(' ').replace(PLACEHOLDER, ' ').match(LATIN_WORD) ?? [];
    return words.filter((word) => !allowedWords.has(word.toLowerCase())).join(' ');
  });
}

export const LANGUAGE_CHECKS = {
  'has exactly the English keys': findKeyMismatches,
  'keeps every placeholder': findPlaceholderMismatches,
  'has every plural form': findPluralMismatches,
  'uses only characters that its font has': findMissingGlyphs,
  'leaves no text in English': findEnglishText,
};
