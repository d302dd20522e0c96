/** Prints one calculation: npm run pay -- GB 2026 50000 region=SCT studentLoan=plan2 revenue=9000 */
import { Decimal } from '@/lib/decimal';
import { calculateTakeHomePay, loadRateTable } from '@/lib/tax';

const [country = '', year, gross = '0', ...assignments] = process.argv.slice(2);
const table = loadRateTable(country, Number(year));
if (!table) throw new Error(`No table for country "${country}" and year "${year}"`);

const pairs = assignments.map((assignment) => assignment.split('=') as [string, string]);
const { region, localArea, revenue, expenses = '0', ...optionTexts } = Object.fromEntries(pairs);
const options = Object.fromEntries(
  Object.entries(optionTexts).map(([id, text]) => [
    id,
    text === 'true' || text === 'false' ? text === 'true' : text,
  ]),
);
const business = revenue
  ? { revenue: new Decimal(revenue), expenses: new Decimal(expenses) }
  : undefined;

const grossAnnual = new Decimal(gross);
const pay = calculateTakeHomePay(table, { grossAnnual, region, localArea, options, business });
for (const { id, kind = '', amount } of pay.working) {
  console.log(id.padEnd(32), kind.padEnd(20), amount.toFixed(2).padStart(18));
}
console.log('net'.padEnd(53), pay.netAnnual.toFixed(2).padStart(18));
