import data from '@/data/national/cn/combinedMortgage.json';
import { add, subtract, sum, toDecimal, type Decimal } from '@/lib/decimal';
import {
  amortizeEqualPrincipal,
  amortizeLoan,
  type Amortization,
} from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  toggleField,
} from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';

function getFundPercent(isFirstHome: boolean, termYears: Decimal): Decimal {
  const percents = data.fundPercent[isFirstHome ? 'firstHome' : 'secondHome'];
  return toDecimal(termYears.lte(data.shortTermMaxYears) ? percents.shortTerm : percents.longTerm);
}

export default defineTool({
  getFields: () => ({
    fundLoan: moneyField({
      label: 'asia.combinedMortgage.fundLoan',
      min: '1000',
      example: '800000',
    }),
    bankLoan: moneyField({ label: 'asia.combinedMortgage.bankLoan', example: '1200000' }),
    bankRate: percentField({ label: 'asia.combinedMortgage.bankRate', max: '20', example: '3.05' }),
    termYears: integerField({
      label: 'field.term',
      unit: 'unit.years',
      min: '1',
      max: String(data.maxTermYears),
      presets: ['10', '20', '25', '30'],
      example: '30',
    }),
    method: choiceField({
      label: 'asia.combinedMortgage.method',
      options: [
        { id: 'equalPayments', label: 'asia.combinedMortgage.equalPayments' },
        { id: 'equalPrincipal', label: 'asia.combinedMortgage.equalPrincipal' },
      ],
      default: 'equalPayments',
    }),
    isFirstHome: toggleField({ label: 'field.firstHome', default: true }),
    fundRate: percentField({
      label: 'asia.combinedMortgage.fundRate',
      hint: 'asia.combinedMortgage.fundRateHint',
      max: '20',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ fundLoan, bankLoan, bankRate, termYears, method, isFirstHome, fundRate }) {
    const hasEqualPayments = method === 'equalPayments';
    const amortize = (principal: Decimal, yearlyPercent: Decimal): Amortization =>
      (hasEqualPayments ? amortizeLoan : amortizeEqualPrincipal)({
        principal,
        monthlyRate: getMonthlyRate(yearlyPercent),
        monthCount: termYears.toNumber() * 12,
      });
    const fundPercent = fundRate.gt(0) ? fundRate : getFundPercent(isFirstHome, termYears);
    const fund = amortize(fundLoan, fundPercent);
    const bank = amortize(bankLoan, bankRate);
    const totalInterest = add(fund.totalInterest, bank.totalInterest);
    const saving = subtract(amortize(fundLoan, bankRate).totalInterest, fund.totalInterest);

    return {
      headline: {
        label: hasEqualPayments ? 'result.monthlyPayment' : 'result.firstPayment',
        value: asMoney(add(fund.payment, bank.payment)),
        caption: saving.gt(0)
          ? asMessage('asia.combinedMortgage.saving', { amount: asMoney(saving) })
          : undefined,
        figures: [
          { label: 'result.totalInterest', value: asMoney(totalInterest) },
          { label: 'result.totalPaid', value: asMoney(sum([fundLoan, bankLoan, totalInterest])) },
        ],
      },
      blocks: [
        {
          type: 'comparison',
          title: 'result.details',
          columns: ['asia.combinedMortgage.fundLoan', 'asia.combinedMortgage.bankLoan'],
          rows: [
            {
              label: 'field.yearlyInterestRate',
              values: [asPercent(fundPercent, 3), asPercent(bankRate, 3)],
            },
            {
              label: 'result.firstPayment',
              values: [asMoney(fund.payment), asMoney(bank.payment)],
            },
            {
              label: 'result.totalInterest',
              values: [asMoney(fund.totalInterest), asMoney(bank.totalInterest)],
            },
          ],
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [
            toBalanceSeries('asia.combinedMortgage.fundLoan', fundLoan, fund.instalments),
            toBalanceSeries('asia.combinedMortgage.bankLoan', bankLoan, bank.instalments),
          ],
          formatX: formatElapsedMonths,
        },
        createLoanSchedule(fund.instalments, bank.instalments),
      ],
    };
  },

  assumptions: ['asia.combinedMortgage.cityLimits', 'assumption.fixedRate', 'assumption.noFees'],
  sources: [],
  getDataSet: () => data,
});
