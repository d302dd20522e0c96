/** The one gate for subscriber features. */
export function useIsSubscriber(): boolean {
  return false;
}
