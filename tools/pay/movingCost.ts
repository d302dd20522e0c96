import {
  ceil,
  divide,
  max,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { asDuration, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import type { RateTable } from '@/lib/tax';
import {
  listField,
  moneyField,
  type ChartBlock,
  type ComparisonRow,
  type EnteredValues,
  type Headline,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';
import { splitListValues } from '@/tools/framework/form';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { calculatePay, readJurisdiction } from '@/tools/shared/jurisdiction';
import { createAreaFields, createOptionFields } from '@/tools/shared/jurisdictionFields';
import { getNetPayLabel } from '@/tools/shared/payBlocks';
import { createPayField, getExampleAmount, getGrossHint } from '@/tools/shared/payFields';
import { defineRateTableTool } from '@/tools/shared/payTool';

const MAX_PAYBACK_MONTHS = 1200;
const MIN_CHART_MONTHS = 12;
const COST_IDS = ['movers', 'travel', 'housingFees', 'furnishing', 'otherCosts'] as const;

/** Examples are shares of the table's example salary. */
const PLACES = [
  { title: 'pay.movingCost.currentPlace', salaryShare: '1', housingShare: '0.025' },
  { title: 'pay.movingCost.newPlace', salaryShare: '1.2', housingShare: '0.03' },
] as const;

interface PlaceInputs extends Record<string, unknown> {
  salary: Decimal;
  housing: Decimal;
  livingCosts: Decimal;
}

interface MonthlyBudget {
  netPay: Decimal;
  housing: Decimal;
  livingCosts: Decimal;
  leftOver: Decimal;
  isLocalTaxLocked: boolean;
}

function selectPlace(entered: EnteredValues, index: number): EnteredValues {
  return splitListValues(entered, 'places', PLACES.length)[index] ?? {};
}

function createCostField(label: string, example?: string): NumberField {
  return moneyField({ label, example, isOptional: true, isHalfWidth: true });
}

function createMonthlyCostField(label: string, example: string): NumberField {
  return moneyField({ label, example, isOptional: true, unit: 'period.perMonth' });
}

function calculateBudget(
  table: RateTable,
  place: PlaceInputs,
  context: ToolContext,
): MonthlyBudget {
  const { salary, housing, livingCosts } = place;
  const jurisdiction = readJurisdiction(table, place, context);
  const netPay = roundMoney(divide(calculatePay(jurisdiction, salary).netAnnual, 12));
  const leftOver = subtract(netPay, sum([housing, livingCosts]));
  return {
    netPay,
    housing,
    livingCosts,
    leftOver,
    isLocalTaxLocked: jurisdiction.isLocalTaxLocked,
  };
}

/** Undefined when the move leaves less each month, or the same and has a cost. */
function countPaybackMonths(netCost: Decimal, monthlyGain: Decimal): number | undefined {
  if (monthlyGain.lt(0)) return undefined;
  if (netCost.lte(0)) return 0;
  return monthlyGain.isZero() ? undefined : ceil(divide(netCost, monthlyGain)).toNumber();
}

function describePayback(monthCount: number | undefined): Displayable {
  if (monthCount === undefined) return 'result.never';
  if (monthCount === 0) return 'pay.movingCost.immediately';
  if (monthCount <= MAX_PAYBACK_MONTHS) return asDuration(monthCount);
  return asMessage('result.moreThan', { duration: asDuration(MAX_PAYBACK_MONTHS) });
}

function describeMonthlyChange(monthlyGain: Decimal): Headline['caption'] {
  if (monthlyGain.isZero()) return 'pay.movingCost.noChange';
  const key = monthlyGain.gt(0) ? 'pay.movingCost.betterOff' : 'pay.movingCost.worseOff';
  return asMessage(key, { amount: asMoney(monthlyGain.abs()) });
}

function createPaybackChart(
  netCost: Decimal,
  monthlyGain: Decimal,
  paybackMonths: number,
): ChartBlock {
  const title = 'pay.movingCost.runningTotal';
  const length = Math.max(MIN_CHART_MONTHS, Math.ceil(paybackMonths * 1.5)) + 1;
  const totals = Array.from({ length }, (_, month) =>
    subtract(multiply(monthlyGain, month), netCost),
  );
  return {
    type: 'chart',
    title,
    series: [toMonthlySeries(title, totals)],
    formatX: formatElapsedMonths,
    marker: { x: paybackMonths, label: 'pay.movingCost.paidBack' },
  };
}

export default defineRateTableTool({
  getFields: (table, context) => ({
    movers: moneyField({
      label: 'pay.movingCost.cost.movers',
      example: getExampleAmount(table, '0.04'),
    }),
    travel: createCostField('pay.movingCost.cost.travel', getExampleAmount(table, '0.008')),
    housingFees: createCostField(
      'pay.movingCost.cost.housingFees',
      getExampleAmount(table, '0.02'),
    ),
    furnishing: createCostField('pay.movingCost.cost.furnishing'),
    otherCosts: createCostField('pay.movingCost.cost.otherCosts'),
    allowance: moneyField({
      label: 'pay.movingCost.allowance',
      isOptional: true,
      isAdvanced: true,
    }),
    places: listField({
      label: 'pay.movingCost.places',
      addLabel: 'pay.movingCost.newPlace',
      minCount: PLACES.length,
      maxCount: PLACES.length,
      defaultCount: PLACES.length,
      getItemTitle: (index) => PLACES[index === 0 ? 0 : 1].title,
      getItemFields(index, entered) {
        const { salaryShare, housingShare } = PLACES[index === 0 ? 0 : 1];
        const inherited = index === 0 ? {} : selectPlace(context.entered, 0);
        return {
          ...createAreaFields(table, entered, context),
          salary: createPayField(table, {
            label: 'field.yearlySalary',
            hint: getGrossHint(table),
            min: '0',
            example: getExampleAmount(table, salaryShare),
          }),
          housing: createMonthlyCostField(
            'pay.movingCost.housing',
            getExampleAmount(table, housingShare),
          ),
          livingCosts: createMonthlyCostField(
            'pay.movingCost.livingCosts',
            getExampleAmount(table, '0.02'),
          ),
          ...createOptionFields(table, entered, { inherited }),
        };
      },
    }),
  }),

  listPlaces: (entered) => PLACES.map((_, index) => selectPlace(entered, index)),

  calculateResult(inputs, table, context) {
    const budgets = inputs.places.map((place) => calculateBudget(table, place, context));
    const [current, next] = budgets as [MonthlyBudget, MonthlyBudget];
    const isLocalTaxLocked = current.isLocalTaxLocked || next.isLocalTaxLocked;
    const costRows = COST_IDS.map((id) => ({
      label: `pay.movingCost.cost.${id}`,
      amount: inputs[id],
    })).filter(({ amount }) => amount.gt(0));
    const totalCost = sumAmounts(costRows);
    const netCost = max(0, subtract(totalCost, inputs.allowance));
    const monthlyGain = subtract(next.leftOver, current.leftOver);
    const paybackMonths = countPaybackMonths(netCost, monthlyGain);
    const isPaidBackLater = paybackMonths !== undefined && paybackMonths > 0;
    const compare = (
      label: Displayable,
      key: Exclude<keyof MonthlyBudget, 'isLocalTaxLocked'>,
    ): ComparisonRow => ({ label, values: budgets.map((budget) => asMoney(budget[key])) });

    return {
      headline: {
        label: isLocalTaxLocked ? 'pay.movingCost.paybackBeforeLocalTax' : 'pay.movingCost.payback',
        value: describePayback(paybackMonths),
        caption: describeMonthlyChange(monthlyGain),
        figures: [
          { label: 'pay.movingCost.yourCost', value: asMoney(netCost) },
          {
            label: 'pay.movingCost.netPayChange',
            value: asMoney(subtract(next.netPay, current.netPay)),
          },
          {
            label: 'pay.movingCost.costChange',
            value: asMoney(
              subtract(
                sum([next.housing, next.livingCosts]),
                sum([current.housing, current.livingCosts]),
              ),
            ),
          },
        ],
      },
      blocks: [
        {
          type: 'comparison',
          title: 'pay.movingCost.eachMonth',
          columns: PLACES.map(({ title }) => title),
          rows: [
            compare(getNetPayLabel(isLocalTaxLocked), 'netPay'),
            compare('pay.movingCost.housing', 'housing'),
            compare('pay.movingCost.livingCosts', 'livingCosts'),
            {
              ...compare('pay.movingCost.leftOver', 'leftOver'),
              bestIndexes: monthlyGain.isZero() ? [0, 1] : [monthlyGain.gt(0) ? 1 : 0],
            },
          ],
        },
        isLocalTaxLocked && { type: 'notice', tone: 'info', text: 'pay.movingCost.localTaxNotice' },
        totalCost.gt(0) && {
          type: 'breakdown',
          title: 'pay.movingCost.oneOffCosts',
          rows: costRows,
          total: { label: 'result.totalCost', amount: totalCost },
        },
        isPaidBackLater &&
          paybackMonths <= MAX_PAYBACK_MONTHS &&
          createPaybackChart(netCost, monthlyGain, paybackMonths),
      ],
    };
  },

  assumptions: ['pay.movingCost.assumption.steady', 'pay.movingCost.assumption.deposit'],
});
