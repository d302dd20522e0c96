/** Definitions of tools that calculate with a country's rate table. */
import { joinSentences, type Displayable } from '@/lib/quantity';
import { getRegionCurrency } from '@/lib/regions';
import type { RateTable } from '@/lib/tax';
import type {
  EnteredValues,
  FieldConflict,
  Fields,
  Inputs,
  ToolContext,
  ToolDefinition,
  ToolResult,
} from '@/tools/framework';
import {
  createTaxDataSet,
  describeOlderRegions,
  readJurisdiction,
  type Jurisdiction,
} from './jurisdiction';
import {
  createAreaFields,
  createCountryField,
  createOptionFields,
  findSelectedRegion,
  getSelectedCountry,
  loadSelectedTable,
} from './jurisdictionFields';
import { describeCountry } from './taxText';

interface ToolSettings<F extends Fields, Rules> {
  getFields(table: RateTable, context: ToolContext): F;
  calculateResult(
    inputs: Inputs<F>,
    rules: Rules,
    context: ToolContext,
  ): ToolResult | FieldConflict;
  assumptions: readonly Displayable[];
  /** Adds the options, assumptions and sources of the table's self-employment rules. */
  isSelfEmployed?: boolean;
}

interface RateTableToolSettings<F extends Fields> extends ToolSettings<F, RateTable> {
  /** The entered values of each place that has area fields. */
  listPlaces(entered: EnteredValues): EnteredValues[];
}

function describeMissingTable(country: string): ToolResult {
  return {
    headline: {
      label: describeCountry(country),
      value: 'pay.noTable.title',
      caption: 'pay.noTable.caption',
    },
    blocks: [],
  };
}

function appendSentence(first: Displayable | undefined, second: Displayable): Displayable {
  return first ? joinSentences(first, second) : second;
}

/** Adds the country field, the result for a country without a table, and an older region's year. */
export function defineRateTableTool<F extends Fields>(
  settings: RateTableToolSettings<F>,
): ToolDefinition {
  return {
    getFields(context): Fields {
      const table = loadSelectedTable(context.entered, context);
      const fields: Fields = table ? settings.getFields(table, context) : {};
      return { country: createCountryField(context), ...fields };
    },

    calculateResult(inputs, context) {
      const table = loadSelectedTable(context.entered, context);
      if (!table) return describeMissingTable(getSelectedCountry(context.entered, context));
      const outcome = settings.calculateResult(inputs as Inputs<F>, table, context);
      if (!('headline' in outcome)) return outcome;
      const places = settings.listPlaces(context.entered);
      const regions = places.map((place) => findSelectedRegion(table, place.region));
      const caption = describeOlderRegions(table, regions).reduce(
        appendSentence,
        outcome.headline.caption,
      );
      return { ...outcome, headline: { ...outcome.headline, caption } };
    },

    getDataSet(context) {
      const table = loadSelectedTable(context.entered, context);
      return table && createTaxDataSet(table, settings.listPlaces(context.entered), settings);
    },

    getCurrency: (context) =>
      loadSelectedTable(context.entered, context)?.currency ?? getRegionCurrency(context.region),

    assumptions: settings.assumptions,
    sources: [],
  };
}

/** A tool for one place: its own fields stand between the area fields and the table's options. */
export function definePayTool<F extends Fields>(
  settings: ToolSettings<F, Jurisdiction>,
): ToolDefinition {
  return defineRateTableTool<F>({
    ...settings,
    getFields: (table, context) => ({
      ...createAreaFields(table, context.entered, context),
      ...settings.getFields(table, context),
      ...createOptionFields(table, context.entered, settings),
    }),
    calculateResult: (inputs, table, context) =>
      settings.calculateResult(inputs, readJurisdiction(table, inputs, context), context),
    listPlaces: (entered) => [entered],
  });
}
