export function createFakeLookups(_getNow: () => Date): object {
  return {};
}
