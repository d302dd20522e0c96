export { evaluateSavedFormula } from './evaluate';
export {
  MAX_FORMULA_COUNT,
  MAX_VARIABLE_COUNT,
  findNameError,
  readFormula,
  type FormulaReading,
  type TextRange,
} from './read';
export { formatSavedFormula } from './text';
