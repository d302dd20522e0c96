import data from '@/data/national/ca/rrspOrTfsa.json';
import { ZERO, add, divide, min, multiply, subtract, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney, asYear } from '@/lib/quantity';
import { defineTool, integerField, moneyField, type NoticeBlock } from '@/tools/framework';
import { compareAccounts } from '@/tools/national/shared/accountComparison';
import { createLimitConflict } from '@/tools/national/shared/limits';
import {
  calculatePayWithLine,
  createTaxRegionField,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createReturnField } from '@/tools/national/shared/workplacePension';

const RRSP = asLiteral('RRSP');
const TFSA = asLiteral('TFSA');

function warnAboveRoom(
  account: typeof RRSP,
  deposit: Decimal,
  room: Decimal | number,
): NoticeBlock | false {
  const text = asMessage('anglosphere.rrspOrTfsa.aboveRoom', { account, limit: asMoney(room) });
  return deposit.gt(room) && { type: 'notice', tone: 'warning', text };
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({ label: 'field.yearlySalary', min: '1', example: '90000' }),
    contribution: moneyField({
      label: 'anglosphere.accounts.contribution',
      min: '100',
      example: '6000',
    }),
    retirementIncome: moneyField({
      label: 'anglosphere.rrspOrTfsa.retirementIncome',
      hint: 'anglosphere.rrspOrTfsa.retirementIncomeHint',
      example: '40000',
    }),
    region: createTaxRegionField(requireRateTable('CA', today)),
    years: integerField({
      label: 'field.years',
      min: '1',
      max: '55',
      default: '25',
      presets: ['10', '20', '25', '30'],
    }),
    yearlyReturn: createReturnField(),
  }),

  calculateResult(
    { salary, contribution, retirementIncome, region, years, yearlyReturn },
    { today },
  ) {
    if (contribution.gt(salary)) return createLimitConflict('contribution', salary);
    const table = requireRateTable('CA', today);
    // CPP and EI follow employment pay alone, whatever is deducted from income or added to it.
    const getIncomeTax = (employmentPay: Decimal, income: Decimal): Decimal =>
      calculatePayWithLine(
        table,
        { grossAnnual: employmentPay, region },
        { lineId: 'earnedIncome', amount: income },
      ).incomeTax;
    const taxSaved = subtract(
      getIncomeTax(salary, salary),
      getIncomeTax(salary, subtract(salary, contribution)),
    );
    const withdrawalTax = subtract(
      getIncomeTax(ZERO, add(retirementIncome, contribution)),
      getIncomeTax(ZERO, retirementIncome),
    );
    const { headline, blocks } = compareAccounts({
      names: [RRSP, TFSA],
      contribution,
      taxSaved,
      withdrawalTaxRate: divide(withdrawalTax, contribution),
      yearlyReturnPercent: yearlyReturn,
      yearCount: years,
    });
    const rrspRoom = min(multiply(salary, data.rrspEarnedIncomeRate), data.rrspDollarLimit);
    return {
      headline,
      blocks: [
        warnAboveRoom(RRSP, contribution, rrspRoom),
        warnAboveRoom(TFSA, subtract(contribution, taxSaved), data.tfsaDollarLimit),
        ...blocks,
      ],
    };
  },

  assumptions: [
    'anglosphere.accounts.equalCost',
    'anglosphere.rrspOrTfsa.withdrawalAssumption',
    'assumption.constantReturn',
  ],
  sources: [],
  getDataSet: ({ today }) => ({
    ...data,
    assumptions: [
      asMessage('anglosphere.rrspOrTfsa.taxYear', {
        year: asYear(requireRateTable('CA', today).year),
      }),
    ],
  }),
});
