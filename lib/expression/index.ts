export { formatExpression, getOfWord, localizeAtoms } from './display';
export {
  MAX_EXPRESSION_LENGTH,
  evaluateCanonical,
  evaluateExpression,
  type Evaluation,
} from './evaluate';
export { getErrorMessage, type InputErrorCode } from './errorMessage';
