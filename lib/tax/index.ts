export type { PayInput } from './inputs';
export type { RateTable } from './schema';
export { listRateTables, loadRateTable, loadRateTableInForce } from './tables';
export { calculateTakeHomePay, type TakeHomePay } from './takeHomePay';
