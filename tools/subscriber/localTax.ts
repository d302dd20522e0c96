import { divide, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import type { RateTable } from '@/lib/tax';
import { hasLocalTax } from '@/lib/tax/lines';
import type { TaxRegion } from '@/lib/tax/schema';
import {
  listField,
  type ComparisonBlock,
  type Fields,
  type Headline,
  type NoticeBlock,
  type ScheduleView,
  type ToolContext,
} from '@/tools/framework';
import { getItemName } from '@/tools/shared/itemNames';
import {
  calculatePay,
  readJurisdiction,
  type Jurisdiction,
  type Pay,
} from '@/tools/shared/jurisdiction';
import { LOCAL_RATE_OPTION_ID } from '@/tools/shared/jurisdictionFields';
import { describeShare } from '@/tools/shared/payBlocks';
import { createPayField, getGrossHint } from '@/tools/shared/payFields';
import { defineRateTableTool } from '@/tools/shared/payTool';
import { describeCountry } from '@/tools/shared/taxText';
import {
  MUNICIPAL_RATE_OPTION_ID,
  PLACE_COUNTS,
  createPersonalFields,
  createPlaceFields,
  listEnteredPlaces,
} from './places';
import { createRankingRows, rankCandidates, type Candidate } from './ranking';

/** By country, the example of each place's fields. */
const EXAMPLE_PLACES: Record<string, Record<string, string>[]> = {
  IN: [{ region: 'MH' }, { region: 'DL' }],
  US: [
    { region: 'NY', localArea: 'newYorkCity' },
    { region: 'PA', localArea: 'philadelphia' },
  ],
};

interface Place extends Candidate {
  jurisdiction: Jurisdiction;
  pay: Pay;
}

function hasAreasToCompare({ regions, options = [] }: RateTable): boolean {
  return regions.length > 0 || options.some(({ id }) => id === MUNICIPAL_RATE_OPTION_ID);
}

function getPlaceTitle(index: number): Displayable {
  return getItemName('proTools.localTax.placeNumber', index);
}

function createFields(table: RateTable, context: ToolContext): Fields {
  return {
    salary: createPayField(table, { label: 'field.yearlySalary', hint: getGrossHint(table) }),
    ...createPersonalFields(table, listEnteredPlaces(context.entered, 'places'), context),
    places: listField({
      ...PLACE_COUNTS,
      // Amounts with cents do not fit four columns on a phone.
      maxCount: 3,
      label: 'proTools.localTax.places',
      addLabel: 'proTools.localTax.add',
      getItemTitle: getPlaceTitle,
      getItemFields(index, entered) {
        const examples: Record<string, string | undefined> = EXAMPLE_PLACES[table.country]?.[
          index
        ] ?? {
          region: table.regions[index]?.id,
        };
        const entries = Object.entries(createPlaceFields(table, entered, context));
        return Object.fromEntries(
          entries.map(([id, field]) => [id, { ...field, example: examples[id] }]),
        );
      },
    }),
  };
}

function describeArea({ table, region, input }: Jurisdiction): Displayable {
  const area = region?.localTaxes?.find(({ areaId }) => areaId === input.localArea);
  return area ? asLiteral(area.name) : getPlaceKey(table.country, region?.id ?? '');
}

/** Places that would share a name are numbered instead. */
function calculatePlaces(jurisdictions: Jurisdiction[], salary: Decimal): Place[] {
  const areaIds = jurisdictions.map(({ region, input }) => `${region?.id} ${input.localArea}`);
  return jurisdictions.map((jurisdiction, index) => {
    const pay = calculatePay(jurisdiction, salary);
    const isUnique = areaIds.filter((areaId) => areaId === areaIds[index]).length === 1;
    const name = isUnique ? describeArea(jurisdiction) : getPlaceTitle(index);
    return { name, amount: pay.netAnnual, jurisdiction, pay };
  });
}

function createHeadline(places: Place[], showsLocalTax: boolean): Headline {
  const { best, runnerUp, lead } = rankCandidates(places);
  const caption = asMessage(`proTools.localTax.${lead.isZero() ? 'tie' : 'leavesMore'}`, {
    place: best.name,
    otherPlace: runnerUp.name,
    amount: asMoney(lead),
  });
  if (!showsLocalTax) {
    const label = asMessage('proTools.localTax.netPayIn', { place: best.name });
    return { label, value: asMoney(best.amount), caption };
  }
  const { name, pay } = places[0] as Place;
  return {
    label: asMessage('proTools.localTax.taxIn', { place: name }),
    value: asMoney(pay.localTax),
    caption,
    figures: [
      { label: 'period.monthly', value: asMoney(divide(pay.localTax, 12)) },
      { label: 'result.effectiveTaxRate', value: describeShare(pay.localTax, pay.grossAnnual) },
      { label: 'field.netPay', value: asMoney(pay.netAnnual) },
    ],
  };
}

function createComparison(places: Place[], showsLocalTax: boolean): ComparisonBlock {
  const pays = places.map(({ pay }) => pay);
  const deductions = [
    ['tax.line.localTax', 'localTax'],
    ['tax.line.incomeTax', 'incomeTax'],
    ['proTools.contributions', 'socialContributions'],
    ['proTools.plansAndLoans', 'otherDeductions'],
  ] as const;
  const rows = deductions
    .filter(([, key]) =>
      key === 'localTax' ? showsLocalTax : pays.some((pay) => !pay[key].isZero()),
    )
    .map(([label, key]) => ({ label, values: pays.map((pay) => asMoney(pay[key])) }));
  const netPays = pays.map(({ netAnnual }) => netAnnual);
  return {
    type: 'comparison',
    title: 'pay.result.eachYear',
    columns: places.map(({ name }) => name),
    rows: [...rows, ...createRankingRows('field.netPay', netPays, asMoney)],
  };
}

/** Every listed area of `region`, the highest net pay first. */
function createAreaView(region: TaxRegion, { jurisdiction, pay }: Place): ScheduleView {
  const options = { ...jurisdiction.input.options, [LOCAL_RATE_OPTION_ID]: undefined };
  const calculateArea = (localArea: string): Pay =>
    calculatePay(
      { ...jurisdiction, input: { ...jurisdiction.input, options, localArea } },
      pay.grossAnnual,
    );
  return {
    label: getPlaceKey(jurisdiction.table.country, region.id),
    columns: ['pay.field.localArea', 'tax.line.localTax', 'field.netPay'],
    listRows: () =>
      (region.localTaxes ?? [])
        .map(({ areaId, name }) => ({ name, ...calculateArea(areaId) }))
        .sort((left, right) => right.netAnnual.comparedTo(left.netAnnual) ?? 0)
        .map(({ name, localTax, netAnnual }) => [
          asLiteral(name),
          asMoney(localTax),
          asMoney(netAnnual),
        ]),
  };
}

/** One notice for each region that has local taxes, where a place in it has none yet. */
function listAreaNotices(places: Place[]): NoticeBlock[] {
  const placeKeys = places.flatMap(({ jurisdiction: { table, region, input }, pay }) =>
    region?.localTaxes && !input.localArea && pay.localTax.isZero()
      ? getPlaceKey(table.country, region.id)
      : [],
  );
  return [...new Set(placeKeys)].map((region) => ({
    type: 'notice',
    tone: 'info',
    text: asMessage('proTools.localTax.chooseArea', { region }),
  }));
}

export default defineRateTableTool({
  getFields: (table, context) => (hasAreasToCompare(table) ? createFields(table, context) : {}),

  listPlaces: (entered) => listEnteredPlaces(entered, 'places'),

  calculateResult(inputs, table, context) {
    if (!hasAreasToCompare(table)) {
      const headline = {
        label: describeCountry(table.country),
        value: 'proTools.localTax.none.title',
        caption: 'proTools.localTax.none.caption',
      };
      return { headline, blocks: [] };
    }
    const jurisdictions = (inputs.places as Record<string, unknown>[]).map((placeInputs) =>
      readJurisdiction(table, { ...inputs, ...placeInputs }, context),
    );
    const places = calculatePlaces(jurisdictions, inputs.salary as Decimal);
    const showsLocalTax = table.regions.some(hasLocalTax);
    const placeByRegion = new Map(places.map((place) => [place.jurisdiction.region, place]));
    const views = [...placeByRegion].flatMap(([region, place]) =>
      region?.localTaxes?.length ? createAreaView(region, place) : [],
    );

    return {
      headline: createHeadline(places, showsLocalTax),
      blocks: [
        !showsLocalTax && { type: 'notice', tone: 'info', text: 'proTools.localTax.noAreas' },
        ...listAreaNotices(places),
        createComparison(places, showsLocalTax),
        views.length > 0 && { type: 'schedule', title: 'proTools.localTax.allAreas', views },
      ],
    };
  },

  assumptions: ['proTools.localTax.assumption.resident'],
});
