import { NOW } from './records';

export function createFormula(name, expression, variables) {
  const timestamp = NOW.toISOString();
  const id = name.toLowerCase().replaceAll(' ', '-');
  return { id, name, expression, variables, createdAt: timestamp, updatedAt: timestamp };
}

export const SALE_FORMULA = createFormula('Sale', 'price*(1-disc/100)', ['price', 'disc']);
