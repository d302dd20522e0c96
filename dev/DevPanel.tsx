export function DevPanel(_props: { fakes: unknown }): null {
  return null;
}
