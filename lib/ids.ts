/** Unique within one device's records, which is all that an id needs here. */
export function createId(now: Date): string {
  return `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
