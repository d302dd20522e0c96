export interface PackageLicence {
  name: string;
  /** An SPDX expression, such as `MIT`. */
  licence: string;
  url: string;
  /** The package's licence files; empty when it ships none. */
  text: string;
}

export type Licences = Record<'data' | 'fonts' | 'libraries', PackageLicence[]>;

export function loadLicences(): Licences {
  return require('./licences.generated').LICENCES;
}
