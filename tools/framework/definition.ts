import type { CurrencyPair, ExchangeRate } from '@/lib/lookups/rates';
import type { Displayable } from '@/lib/quantity';
import type { Source } from '@/lib/source';
import type { EnteredValues, Fields, Inputs } from './fields';
import type { FieldConflict, ToolResult } from './results';

export type { CurrencyPair, ExchangeRate };

export interface ToolContext {
  /** The country whose money tools the user is looking at. */
  region: string;
  /** YYYY-MM-DD in the device's time zone. */
  today: string;
  isSubscriber: boolean;
  /** For fields whose options or bounds depend on an earlier choice. */
  entered: EnteredValues;
  /** The known rates among those that the tool's `listCurrencyPairs` asks for. */
  rates?: readonly ExchangeRate[];
  isFetchingRates?: boolean;
}

/** Bundled statutory figures. The screen names `year` on the result card once `validTo` has passed. */
export interface DataSet {
  year: number;
  version: string;
  validTo?: string;
  sources: readonly Source[];
  assumptions?: readonly Displayable[];
}

export interface ToolDefinition<F extends Fields = Fields> {
  getFields(context: ToolContext): F;
  /** Pure. Called only when every visible field holds a value in its range. */
  calculateResult(inputs: Inputs<F>, context: ToolContext): ToolResult | FieldConflict;
  assumptions: readonly Displayable[];
  sources: readonly Source[];
  getDataSet?(context: ToolContext): DataSet | undefined;
  /** The currency of money fields and results; that of `context.region` when omitted. */
  getCurrency?(context: ToolContext): string;
  /** The exchange rates that the result needs. The screen shows their dates and can fetch them. */
  listCurrencyPairs?(context: ToolContext): CurrencyPair[];
  /** Fetches rates on opening and on a change of pair. Otherwise only a press fetches them. */
  fetchesRatesAutomatically?: boolean;
  /** The entered values that select `pair`. With it, the screen offers pinned pairs. */
  enterCurrencyPair?(pair: CurrencyPair): EnteredValues;
}

/** Infers the type of `calculateResult`'s inputs from `getFields`. */
export function defineTool<F extends Fields>(definition: ToolDefinition<F>): ToolDefinition<F> {
  return definition;
}
