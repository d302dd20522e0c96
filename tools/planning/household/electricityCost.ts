import { add, divide, multiply, round, roundMoney, sum, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import { convertUnit, getUnitSymbol } from '@/lib/units';
import { defineTool, listField, moneyField, numberField } from '@/tools/framework';
import { createRankedBreakdown } from '@/tools/shared/breakdowns';
import { createItemNameField, getItemName } from '@/tools/shared/itemNames';

const DAYS_PER_YEAR = 365;
const NUMBERED_KEY = 'planning.electricityCost.numbered';

/** In kilowatt-hours. */
function getYearlyEnergy({ watts, hours }: { watts: Decimal; hours: Decimal }): Decimal {
  return multiply(convertUnit(multiply(watts, hours), 'wattHour', 'kilowattHour'), DAYS_PER_YEAR);
}

function describeMonthlyEnergy(yearlyEnergy: Decimal): Displayable {
  return asMessage('planning.electricityCost.monthlyEnergy', {
    value: asNumber(round(divide(yearlyEnergy, 12), 2)),
  });
}

export default defineTool({
  getFields: () => ({
    price: moneyField({
      label: 'planning.electricityCost.price',
      max: '1000000',
      decimals: 5,
      example: '0.17',
    }),
    appliances: listField({
      label: 'planning.electricityCost.appliances',
      addLabel: 'planning.electricityCost.add',
      minCount: 1,
      maxCount: 30,
      defaultCount: 1,
      getItemTitle: (index) => getItemName(NUMBERED_KEY, index),
      getItemFields: (index) => ({
        name: createItemNameField(NUMBERED_KEY, index),
        watts: numberField({
          label: 'measure.category.power',
          unit: getUnitSymbol('watt'),
          max: '1000000',
          example: '1500',
          isHalfWidth: true,
        }),
        hours: numberField({
          label: 'field.hoursPerDay',
          max: '24',
          example: '4',
          isHalfWidth: true,
        }),
      }),
    }),
    fixedCharge: moneyField({
      label: 'planning.electricityCost.fixedCharge',
      unit: 'period.perMonth',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ price, appliances, fixedCharge }) {
    const rows = appliances.map((appliance, index) => {
      const energy = getYearlyEnergy(appliance);
      return {
        label: getItemName(NUMBERED_KEY, index, appliance.name),
        detail: describeMonthlyEnergy(energy),
        amount: roundMoney(divide(multiply(energy, price), 12)),
      };
    });
    const breakdown = createRankedBreakdown('result.whereItGoes', [
      ...rows,
      { label: 'planning.electricityCost.fixedCharge', amount: fixedCharge },
    ]);
    const yearlyEnergy = sum(appliances.map(getYearlyEnergy));
    const yearlyCost = add(multiply(yearlyEnergy, price), multiply(fixedCharge, 12));
    return {
      headline: {
        label: 'result.monthlyCost',
        value: asMoney(breakdown.total.amount),
        caption: describeMonthlyEnergy(yearlyEnergy),
        figures: [
          { label: 'period.daily', value: asMoney(divide(yearlyCost, DAYS_PER_YEAR)) },
          { label: 'period.yearly', value: asMoney(yearlyCost) },
        ],
      },
      blocks: [breakdown.rows.length > 1 && breakdown],
    };
  },

  assumptions: [
    'planning.electricityCost.powerAssumption',
    asMessage('planning.electricityCost.priceAssumption', { days: asNumber(DAYS_PER_YEAR) }),
  ],
  sources: [
    {
      title: 'U.S. Department of Energy',
      url: 'https://www.energy.gov/energysaver/estimating-appliance-and-home-electronic-energy-use',
    },
  ],
});
