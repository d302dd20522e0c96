export function BenefitsScreen(): null {
  return null;
}
