import data from '@/data/national/au/superannuation.json';
import { ZERO, add, clamp, min, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { calculateTakeHomePay } from '@/lib/tax';
import { defineTool, moneyField } from '@/tools/framework';
import { createLimitConflict } from '@/tools/national/shared/limits';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import {
  createCareerFields,
  describeWorkplacePension,
  type Contributions,
} from '@/tools/national/shared/workplacePension';
import { RETIREMENT_AGE_CONFLICT } from '@/tools/shared/ages';

function getGuarantee(salary: Decimal): Decimal {
  return roundMoney(multiply(min(salary, data.maxContributionBase), data.guaranteeRate));
}

function getSacrificeLimit(salary: Decimal): Decimal {
  return clamp(subtract(data.concessionalCap, getGuarantee(salary)), ZERO, salary);
}

/** Contributions tax and Division 293 tax, less LISTO. `salary` is before any sacrifice. */
function getContributionsTax(salary: Decimal, sacrifice: Decimal): Decimal {
  const { division293, lowIncomeOffset } = data;
  const guarantee = getGuarantee(salary);
  const contributions = add(guarantee, sacrifice);
  const tax = multiply(contributions, data.contributionsTaxRate);
  const excess = clamp(
    subtract(add(salary, guarantee), division293.threshold),
    ZERO,
    contributions,
  );
  const offset = salary.lte(lowIncomeOffset.maxIncome) ? min(tax, lowIncomeOffset.maxAmount) : ZERO;
  return roundMoney(subtract(add(tax, multiply(excess, division293.rate)), offset));
}

function getNetContributions(salary: Decimal, requestedSacrifice: Decimal): Contributions {
  const sacrifice = min(requestedSacrifice, getSacrificeLimit(salary));
  const guaranteeTax = getContributionsTax(salary, ZERO);
  const sacrificeTax = subtract(getContributionsTax(salary, sacrifice), guaranteeTax);
  return {
    own: subtract(sacrifice, sacrificeTax),
    employer: subtract(getGuarantee(salary), guaranteeTax),
  };
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({ label: 'anglosphere.superannuation.salary', example: '90000' }),
    sacrifice: moneyField({
      label: 'anglosphere.superannuation.sacrifice',
      isOptional: true,
      example: '5000',
    }),
    ...createCareerFields(),
  }),

  calculateResult(inputs, { today }) {
    const { salary, sacrifice } = inputs;
    if (inputs.retirementAge.lte(inputs.currentAge)) return RETIREMENT_AGE_CONFLICT;
    const sacrificeLimit = getSacrificeLimit(salary);
    if (sacrifice.gt(sacrificeLimit)) return createLimitConflict('sacrifice', sacrificeLimit);
    const getNetPay = (grossAnnual: Decimal): Decimal =>
      calculateTakeHomePay(requireRateTable('AU', today), { grossAnnual }).netAnnual;
    const cost = subtract(getNetPay(salary), getNetPay(subtract(salary, sacrifice)));
    const { own } = getNetContributions(salary, sacrifice);

    return describeWorkplacePension(
      inputs,
      (yearSalary) => getNetContributions(yearSalary, sacrifice),
      {
        figure: {
          label: 'anglosphere.common.employerThisYear',
          value: asMoney(getGuarantee(salary)),
        },
        leadingBlocks: [
          sacrifice.gt(0) && {
            type: 'figures',
            title: 'anglosphere.superannuation.sacrifice',
            figures: [
              { label: 'anglosphere.superannuation.added', value: asMoney(own) },
              { label: 'anglosphere.common.costToYou', value: asMoney(cost) },
              { label: 'result.taxSaved', value: asMoney(subtract(own, cost)) },
            ],
          },
        ],
      },
    );
  },

  assumptions: [
    'anglosphere.superannuation.taxAssumption',
    asMessage('anglosphere.superannuation.capAssumption', {
      limit: asMoney(data.concessionalCap, { decimals: 0 }),
    }),
    'anglosphere.common.limitsIndexed',
    'assumption.constantReturn',
  ],
  sources: [],
  getDataSet: () => data,
});
