/** The last of the ascending `steps` whose `key` is at most `value`. Throws when there is none. */
export function requireStep<Key extends string, Step extends Record<Key, number>>(
  steps: readonly Step[],
  key: Key,
  value: number,
): Step {
  const step = steps.findLast((candidate) => candidate[key] <= value);
  if (!step) throw new RangeError(`No step has ${key} of ${value} or less`);
  return step;
}
