import data from '@/data/national/us/minimumDistribution.json';
import { divide, fromPercent, roundMoney, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { compound } from '@/lib/finance/compounding';
import { asDate, asMessage, asMoney, asNumber, asPercent, asYear } from '@/lib/quantity';
import { requireStep } from '@/lib/rules/steps';
import { dateField, defineTool, moneyField } from '@/tools/framework';
import { createReturnField } from '@/tools/national/shared/workplacePension';
import { formatAge } from '@/tools/shared/ages';
import { createYearlySchedule } from '@/tools/shared/schedules';

const PROJECTED_YEAR_COUNT = 25;

interface Distribution {
  age: number;
  amount: Decimal;
  closingBalance: Decimal;
}

function getDivisor(age: number): number {
  return requireStep(data.divisors, 'fromAge', age).divisor;
}

function getMinimum(openingBalance: Decimal, age: number): Decimal {
  return roundMoney(divide(openingBalance, getDivisor(age)));
}

function projectDistributions(
  openingBalance: Decimal,
  firstAge: number,
  rate: Decimal,
): Distribution[] {
  const distributions: Distribution[] = [];
  let balance = openingBalance;
  for (let age = firstAge; age < firstAge + PROJECTED_YEAR_COUNT; age += 1) {
    const amount = getMinimum(balance, age);
    balance = subtract(roundMoney(compound(balance, rate, 1)), amount);
    distributions.push({ age, amount, closingBalance: balance });
  }
  return distributions;
}

export default defineTool({
  getFields: ({ today }) => ({
    balance: moneyField({ label: 'anglosphere.rmd.balance', example: '500000' }),
    birthDate: dateField({ label: 'field.dateOfBirth', max: today, example: '1952-03-15' }),
    yearlyReturn: createReturnField(),
  }),

  calculateResult({ balance, birthDate, yearlyReturn }, { today }) {
    const birthYear = Number(birthDate.slice(0, 4));
    const currentAge = Number(today.slice(0, 4)) - birthYear;
    const startingAge = requireStep(data.startingAges, 'fromBirthYear', birthYear).age;
    const age = Math.max(currentAge, startingAge);
    const year = birthYear + age;
    const rate = fromPercent(yearlyReturn);
    const openingBalance = roundMoney(compound(balance, rate, age - currentAge));
    const distributions = projectDistributions(openingBalance, age, rate);
    const isDue = age === currentAge;
    const deadline =
      age === startingAge
        ? `${year + 1}-${data.deadlines.firstInFollowingYear}`
        : `${year}-${data.deadlines.later}`;

    return {
      headline: {
        label: asMessage(isDue ? 'anglosphere.rmd.result' : 'anglosphere.rmd.firstResult', {
          year: asYear(year),
        }),
        value: asMoney(getMinimum(openingBalance, age)),
        caption: isDue
          ? asMessage('anglosphere.rmd.deadline', { date: asDate(deadline) })
          : asMessage('anglosphere.rmd.notDue', { age: asNumber(startingAge) }),
        figures: [
          { label: 'anglosphere.rmd.divisor', value: asNumber(getDivisor(age), 1) },
          {
            label: 'anglosphere.rmd.share',
            value: asPercent(toPercent(divide(1, getDivisor(age)))),
          },
        ],
      },
      blocks: [
        isDue &&
          age === startingAge && {
            type: 'notice',
            tone: 'info',
            text: 'anglosphere.rmd.firstYear',
          },
        {
          type: 'chart',
          title: 'anglosphere.rmd.withdrawal',
          series: [
            {
              label: 'anglosphere.rmd.withdrawal',
              points: distributions.map((item) => ({ x: item.age, y: item.amount })),
            },
          ],
          formatX: formatAge,
        },
        createYearlySchedule(['field.age', 'anglosphere.rmd.withdrawal', 'result.balance'], () =>
          distributions.map((item) => [
            asNumber(item.age),
            asMoney(item.amount),
            asMoney(item.closingBalance),
          ]),
        ),
      ],
    };
  },

  assumptions: [
    asMessage('anglosphere.rmd.tableAssumption', { gap: asNumber(data.maxSpouseAgeGap) }),
    'anglosphere.rmd.timingAssumption',
    'assumption.constantReturn',
  ],
  sources: [],
  getDataSet: () => data,
});
