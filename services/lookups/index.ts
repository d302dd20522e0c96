export type LookupServices = object;

export function createLookupServices(_getNow: () => Date): LookupServices {
  return {};
}
