import data from '@/data/national/it/tredicesima.json';
import { divide, min, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { asLiteral, asMoney } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { calculateTakeHomePay, type RateTable } from '@/lib/tax';
import { defineTool, integerField, moneyField } from '@/tools/framework';
import { getLineAmount, requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';

/** Payroll applies a twelfth of each yearly bracket to the payment, without credits. */
function getWithholding(taxable: Decimal, table: RateTable): Decimal {
  return roundMoney(divide(sumSlices(sliceByBrackets(multiply(taxable, 12), table.brackets)), 12));
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({
      label: 'europe.grossMonthlyPay',
      min: '1',
      max: '1000000',
      example: '2200',
    }),
    months: integerField({
      label: 'field.monthsWorked',
      min: '1',
      max: String(data.accrualMonthCount),
      default: String(data.accrualMonthCount),
      hasStepper: true,
    }),
  }),

  calculateResult({ salary, months }, { today }) {
    const table = requireRateTable('IT', today);
    const grossAnnual = multiply(salary, data.yearlyPaymentCount);
    const yearlyPay = calculateTakeHomePay(table, { grossAnnual });
    const gross = roundMoney(divide(multiply(salary, months), data.accrualMonthCount));
    const contributions = roundMoney(
      divide(multiply(gross, yearlyPay.socialContributions), grossAnnual),
    );
    // December's settlement returns any withholding above the tax for the whole year.
    const yearlyTax = getLineAmount(yearlyPay, 'incomeTax');
    const tax = min(getWithholding(subtract(gross, contributions), table), yearlyTax);
    const breakdown = createNetBreakdown({ label: 'field.grossPay', amount: gross }, [
      { label: 'tax.line.socialSecurity', detail: asLiteral('INPS'), amount: contributions },
      { label: 'tax.line.incomeTax', detail: asLiteral('IRPEF'), amount: tax },
    ]);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(breakdown.total.amount),
        caption: 'europe.itTredicesima.caption',
        figures: [{ label: 'field.grossPay', value: asMoney(gross) }],
      },
      blocks: [breakdown],
    };
  },

  assumptions: ['europe.itTredicesima.assumption'],
  sources: [],
  getDataSet: () => data,
});
