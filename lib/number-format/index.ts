export { getNumberFormat, localizeDigits } from './conventions';
export {
  formatAllDigits,
  formatFixed,
  formatMoney,
  formatNumber,
  formatPercent,
  formatResult,
} from './format';
