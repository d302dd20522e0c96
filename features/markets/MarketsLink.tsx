export function MarketsLink(_props: { onOpen: () => void }): null {
  return null;
}
