import data from '@/data/national/us/socialSecurity.json';
import { addDays } from '@/lib/dates/calendar';
import {
  ONE,
  add,
  ceil,
  divide,
  floor,
  multiply,
  roundMoney,
  subtract,
  toDecimal,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import {
  asDuration,
  asMessage,
  asMoney,
  asNumber,
  asPercent,
  type Displayable,
} from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { requireStep } from '@/lib/rules/steps';
import {
  dateField,
  defineTool,
  integerField,
  moneyField,
  type ChartSeries,
} from '@/tools/framework';
import { formatAge } from '@/tools/shared/ages';

interface Claim {
  ageInMonths: number;
  benefit: Decimal;
}

/** Social Security counts an age as reached on the day before the birthday. */
function getFullRetirementAge(birthDate: string): number {
  const birthYear = Number(addDays(birthDate, -1).slice(0, 4));
  return requireStep(data.fullRetirementAges, 'fromBirthYear', birthYear).monthCount;
}

function getBenefitShare(monthsAfterFullAge: number): Decimal {
  return monthsAfterFullAge >= 0
    ? add(ONE, divide(multiply(monthsAfterFullAge, data.yearlyDelayCredit), 12))
    : subtract(
        ONE,
        sumSlices(sliceByBrackets(toDecimal(-monthsAfterFullAge), data.monthlyReductions)),
      );
}

function getTotalBy({ ageInMonths, benefit }: Claim, age: number): Decimal {
  return multiply(benefit, Math.max(age * 12 - ageInMonths, 0));
}

/** The age at which the `later` claim has paid as much as the `earlier` one. */
function getBreakEvenAge(earlier: Claim, later: Claim): Displayable {
  const monthlyGain = subtract(later.benefit, earlier.benefit);
  if (monthlyGain.lte(0)) return 'result.never';
  const forgone = multiply(earlier.benefit, later.ageInMonths - earlier.ageInMonths);
  return asDuration(later.ageInMonths + ceil(divide(forgone, monthlyGain)).toNumber());
}

function toTotalSeries(claim: Claim, lastAge: number): ChartSeries {
  const ages = Array.from({ length: lastAge - data.minAge + 1 }, (_, index) => data.minAge + index);
  return {
    label: asDuration(claim.ageInMonths),
    points: ages.map((age) => ({ x: age, y: getTotalBy(claim, age) })),
  };
}

export default defineTool({
  getFields: ({ today }) => ({
    fullBenefit: moneyField({
      label: 'anglosphere.socialSecurity.fullBenefit',
      hint: 'anglosphere.socialSecurity.fullBenefitHint',
      min: '1',
      max: '20000',
      example: '2400',
    }),
    birthDate: dateField({
      label: 'field.dateOfBirth',
      min: data.minBirthDate,
      max: today,
      example: '1966-05-20',
    }),
    claimAge: integerField({
      label: 'anglosphere.socialSecurity.claimAge',
      min: String(data.minAge),
      max: String(data.maxAge),
      default: '65',
      hasStepper: true,
    }),
    lastAge: integerField({
      label: 'anglosphere.socialSecurity.lastAge',
      min: String(data.maxAge + 1),
      max: '110',
      default: '85',
      hasStepper: true,
    }),
    extraMonths: integerField({
      label: 'anglosphere.socialSecurity.extraMonths',
      max: '11',
      default: '0',
      isAdvanced: true,
    }),
  }),

  calculateResult({ fullBenefit, birthDate, claimAge, extraMonths, ...inputs }) {
    const fullAge = getFullRetirementAge(birthDate);
    const lastAge = inputs.lastAge.toNumber();
    const createClaim = (ageInMonths: number): Claim => {
      const share = getBenefitShare(Math.min(ageInMonths, data.maxAge * 12) - fullAge);
      return { ageInMonths, benefit: floor(roundMoney(multiply(fullBenefit, share))) };
    };
    const chosen = createClaim(claimAge.toNumber() * 12 + extraMonths.toNumber());
    const earliest = createClaim(data.minAge * 12);
    const claims = [earliest, createClaim(fullAge), createClaim(data.maxAge * 12)];
    const totals = claims.map((claim) => getTotalBy(claim, lastAge));
    const totalLabel = asMessage('anglosphere.socialSecurity.totalBy', { age: asNumber(lastAge) });
    const isEarliest = chosen.ageInMonths === earliest.ageInMonths;

    return {
      headline: {
        label: 'anglosphere.socialSecurity.result',
        value: asMoney(chosen.benefit),
        caption: asMessage('anglosphere.socialSecurity.caption', {
          share: asPercent(toPercent(divide(chosen.benefit, fullBenefit)), 1),
          age: asDuration(fullAge),
        }),
        figures: [{ label: totalLabel, value: asMoney(getTotalBy(chosen, lastAge)) }],
      },
      blocks: [
        !isEarliest && {
          type: 'figures',
          figures: [
            {
              label: 'anglosphere.socialSecurity.breakEvenAge',
              detail: asMessage('anglosphere.socialSecurity.breakEvenDetail', {
                age: asNumber(data.minAge),
              }),
              value: getBreakEvenAge(earliest, chosen),
            },
          ],
        },
        {
          type: 'comparison',
          title: 'anglosphere.socialSecurity.claimAge',
          columns: claims.map(({ ageInMonths }) => asDuration(ageInMonths)),
          rows: [
            {
              label: 'anglosphere.socialSecurity.result',
              values: claims.map(({ benefit }) => asMoney(benefit, { decimals: 0 })),
            },
            {
              label: totalLabel,
              values: totals.map((total) => asMoney(total, { decimals: 0 })),
              bestIndexes: totals.flatMap((total, index) =>
                totals.every((other) => total.gte(other)) ? [index] : [],
              ),
            },
          ],
        },
        {
          type: 'chart',
          title: 'anglosphere.socialSecurity.totalReceived',
          series: claims.map((claim) => toTotalSeries(claim, lastAge)),
          formatX: formatAge,
        },
      ],
    };
  },

  assumptions: [
    'anglosphere.socialSecurity.moneyAssumption',
    'anglosphere.socialSecurity.scopeAssumption',
  ],
  sources: [],
  getDataSet: () => data,
});
