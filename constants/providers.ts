/** The pages that credit the lookup providers and state their terms. */
export const PROVIDERS = {
  frankfurter: { title: 'Frankfurter', url: 'https://frankfurter.dev/' },
  oecd: { title: 'OECD Data Explorer', url: 'https://data-explorer.oecd.org/' },
  metNorway: { title: 'MET Norway', url: 'https://api.met.no/' },
  metNorwayLicence: { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
} as const;
