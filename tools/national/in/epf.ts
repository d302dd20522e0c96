import data from '@/data/national/in/epf.json';
import { ZERO, add, fromPercent, multiply, subtract, type Decimal } from '@/lib/decimal';
import { compound } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  toggleField,
} from '@/tools/framework';
import { RETIREMENT_AGE_CONFLICT } from '@/tools/shared/ages';
import { summarizeAccount } from './accountBlocks';
import { WAGE_BASIS_OPTIONS, getMonthlyContribution } from './providentFund';
import { projectYearlyAccount } from './yearlyAccount';

const AGE_SETTINGS = { min: '16', max: '70', isHalfWidth: true };

export default defineTool({
  getFields: () => ({
    wage: moneyField({ label: 'asia.field.basicWithAllowance', min: '1', example: '40000' }),
    age: integerField({ label: 'field.currentAge', example: '30', ...AGE_SETTINGS }),
    retirementAge: integerField({
      label: 'field.retirementAge',
      default: String(data.pensionEndAge),
      ...AGE_SETTINGS,
    }),
    balance: moneyField({ label: 'field.currentBalance', isOptional: true }),
    payRise: percentField({ label: 'field.yearlyPayRise', max: '30', default: '5' }),
    wageBasis: choiceField({
      label: 'asia.epf.wageBasis',
      options: WAGE_BASIS_OPTIONS,
      default: 'full',
    }),
    isPensionMember: toggleField({
      label: 'asia.epf.pensionMember',
      hint: 'asia.epf.pensionHint',
      default: true,
    }),
    voluntaryPercent: percentField({
      label: 'asia.epf.voluntary',
      max: String(100 - data.contributionPercent),
      isOptional: true,
      isAdvanced: true,
    }),
    rate: percentField({
      label: 'field.yearlyInterestRate',
      max: '15',
      default: String(data.interestPercent),
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    if (inputs.retirementAge.lte(inputs.age)) {
      return RETIREMENT_AGE_CONFLICT;
    }
    const getMonthlyShares = (year: number): Record<'own' | 'employer' | 'pension', Decimal> => {
      const wage = compound(inputs.wage, fromPercent(inputs.payRise), year - 1);
      const share = getMonthlyContribution(wage, inputs.wageBasis);
      const pension =
        inputs.isPensionMember && add(inputs.age, year).lte(data.pensionEndAge)
          ? getMonthlyContribution(wage, 'capped', data.pensionPercent)
          : ZERO;
      const own = add(share, getMonthlyContribution(wage, 'full', inputs.voluntaryPercent));
      return { own, employer: subtract(share, pension), pension };
    };
    const yearCount = subtract(inputs.retirementAge, inputs.age).toNumber();
    const { balance, figures, blocks } = summarizeAccount(
      projectYearlyAccount({
        openingBalance: inputs.balance,
        interestPercent: inputs.rate,
        yearCount,
        getDeposit(year) {
          const { own, employer } = getMonthlyShares(year);
          return multiply(add(own, employer), 12);
        },
        depositTiming: 'monthEnd',
      }),
    );
    const shares = getMonthlyShares(1);

    return {
      headline: {
        label: 'asia.result.fundAtRetirement',
        value: asMoney(balance),
        caption: asMessage('result.afterDuration', { duration: asDuration(yearCount * 12) }),
        figures,
      },
      blocks: [
        {
          type: 'figures',
          title: 'asia.epf.eachMonth',
          figures: [
            { label: 'asia.ctc.employeeFund', value: asMoney(shares.own) },
            { label: 'asia.ctc.employerFund', value: asMoney(shares.employer) },
            { label: 'asia.epf.pensionShare', value: asMoney(shares.pension) },
          ],
        },
        ...blocks,
      ],
    };
  },

  assumptions: [
    'assumption.limitsUnchanged',
    asMessage('asia.epf.taxOnInterest', {
      limit: asMoney(data.taxFreeInterestContributionLimit, { decimals: 0 }),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
