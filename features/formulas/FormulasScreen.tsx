export function FormulasScreen(): null {
  return null;
}
