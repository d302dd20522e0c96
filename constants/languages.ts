export type Script =
  | 'latin'
  | 'han'
  | 'devanagari'
  | 'gujarati'
  | 'bengali'
  | 'tamil'
  | 'telugu'
  | 'gurmukhi'
  | 'kannada'
  | 'malayalam';

/** Each language with its own name for itself. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin' },
  es: { name: 'Español', script: 'latin' },
  zh: { name: '简体中文', script: 'han' },
  fr: { name: 'Français', script: 'latin' },
  de: { name: 'Deutsch', script: 'latin' },
  pt: { name: 'Português', script: 'latin' },
  it: { name: 'Italiano', script: 'latin' },
  id: { name: 'Bahasa Indonesia', script: 'latin' },
  tr: { name: 'Türkçe', script: 'latin' },
  pl: { name: 'Polski', script: 'latin' },
  hi: { name: 'हिन्दी', script: 'devanagari' },
  gu: { name: 'ગુજરાતી', script: 'gujarati' },
  mr: { name: 'मराठी', script: 'devanagari' },
  ta: { name: 'தமிழ்', script: 'tamil' },
  te: { name: 'తెలుగు', script: 'telugu' },
  bn: { name: 'বাংলা', script: 'bengali' },
  pa: { name: 'ਪੰਜਾਬੀ', script: 'gurmukhi' },
  kn: { name: 'ಕನ್ನಡ', script: 'kannada' },
  ml: { name: 'മലയാളം', script: 'malayalam' },
} as const satisfies Record<string, { name: string; script: Script }>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The digits 0 to 9 of each script that has its own. */
export const NATIVE_DIGITS: Partial<Record<Script, string>> = {
  devanagari: '०१२३४५६७८९',
  gujarati: '૦૧૨૩૪૫૬૭૮૯',
  bengali: '০১২৩৪৫৬৭৮৯',
  tamil: '௦௧௨௩௪௫௬௭௮௯',
  telugu: '౦౧౨౩౪౫౬౭౮౯',
  gurmukhi: '੦੧੨੩੪੫੬੭੮੯',
  kannada: '೦೧೨೩೪೫೬೭೮೯',
  malayalam: '൦൧൨൩൪൫൬൭൮൯',
};
