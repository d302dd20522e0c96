import { ZERO, add, fromPercent, subtract, type Decimal } from '@/lib/decimal';
import {
  amortizeEqualPrincipal,
  amortizeLoan,
  type Amortization,
  type Instalment,
} from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asLiteral, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type ComparisonRow,
} from '@/tools/framework';
import { formatElapsedMonths, sampleSeries } from '@/tools/shared/charts';
import { createCostRow } from '@/tools/shared/costRows';
import { createLoanSchedule } from '@/tools/shared/loanBlocks';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

const SAC = asLiteral('SAC');
const PRICE = asLiteral('Price');

function getPaid(instalment: Instalment | undefined): Decimal {
  return instalment ? add(instalment.principal, instalment.interest) : ZERO;
}

function describeFirstPayment(system: Displayable): Displayable {
  return asMessage('latinAmerica.brLoan.firstPaymentOf', { system });
}

export default defineTool({
  getFields: (context) => ({
    principal: moneyField({ label: 'field.loanAmount', min: '100', example: '300000' }),
    rate: percentField({
      label: 'latinAmerica.brLoan.rate',
      max: context.entered.ratePeriod === 'month' ? '20' : '100',
      example: context.entered.ratePeriod === 'month' ? '0.9' : '11.5',
    }),
    ratePeriod: choiceField({
      label: 'field.unit',
      unitOf: 'rate',
      options: [
        { id: 'year', label: 'period.perYear' },
        { id: 'month', label: 'period.perMonth' },
      ],
      default: 'year',
    }),
    ...createTermFields(context, { exampleYears: 30, presetYears: [10, 20, 30, 35] }),
    scheduleSystem: choiceField({
      label: 'latinAmerica.brLoan.scheduleFor',
      options: [
        { id: 'sac', label: SAC },
        { id: 'price', label: PRICE },
      ],
      default: 'sac',
    }),
  }),

  calculateResult(inputs) {
    const { principal, rate } = inputs;
    const monthlyRate = inputs.ratePeriod === 'month' ? fromPercent(rate) : getMonthlyRate(rate, 1);
    const terms = { principal, monthlyRate, monthCount: toMonthCount(inputs) };
    const loans = { sac: amortizeEqualPrincipal(terms), price: amortizeLoan(terms) };
    const { sac, price } = loans;
    const saving = subtract(price.totalInterest, sac.totalInterest);
    const compareCosts = (
      label: Displayable,
      getCost: (loan: Amortization) => Decimal,
    ): ComparisonRow => createCostRow(label, [getCost(sac), getCost(price)]);

    return {
      headline: {
        label: 'latinAmerica.brLoan.saving',
        value: asMoney(saving),
        caption: saving.isZero()
          ? 'latinAmerica.brLoan.sameCaption'
          : 'latinAmerica.brLoan.caption',
        figures: [
          { label: describeFirstPayment(SAC), value: asMoney(sac.payment) },
          { label: describeFirstPayment(PRICE), value: asMoney(price.payment) },
        ],
      },
      blocks: [
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: [SAC, PRICE],
          rows: [
            compareCosts('result.firstPayment', (loan) => loan.payment),
            compareCosts('latinAmerica.brLoan.lastPayment', (loan) =>
              getPaid(loan.instalments.at(-1)),
            ),
            compareCosts('result.totalInterest', (loan) => loan.totalInterest),
            compareCosts('result.totalPaid', (loan) => add(principal, loan.totalInterest)),
          ],
        },
        {
          type: 'chart',
          title: 'result.monthlyPayment',
          series: [
            sampleSeries(SAC, sac.instalments, getPaid),
            sampleSeries(PRICE, price.instalments, getPaid),
          ],
          formatX: formatElapsedMonths,
        },
        createLoanSchedule(loans[inputs.scheduleSystem].instalments),
      ],
    };
  },

  assumptions: ['latinAmerica.brLoan.assumption', 'assumption.fixedRate', 'assumption.noFees'],
  sources: [
    {
      title: 'Caixa Econômica Federal',
      url: 'https://www.caixa.gov.br/voce/habitacao/perguntas-frequentes-contrato/Paginas/default.aspx',
    },
  ],
});
