export * from './arithmetic';
export { Decimal, HUNDRED, ONE, ZERO, toDecimal, type DecimalValue } from './decimal';
