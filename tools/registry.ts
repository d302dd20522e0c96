/** Lists the tools. A definition is loaded only when its tool is opened. */
import { listRateTables } from '@/lib/tax/tables';
import { BORROWING_TOOLS } from './entries/borrowing';
import type { ToolEntry } from './entries/entry';
import { EVERYDAY_TOOLS } from './entries/everyday';
import { HOUSEHOLD_TOOLS } from './entries/household';
import { ASIAN_TOOLS } from './entries/national/asia';
import { EUROPEAN_TOOLS } from './entries/national/europe';
import { LATIN_AMERICAN_TOOLS } from './entries/national/latinAmerica';
import { ANGLOSPHERE_TOOLS } from './entries/national/anglosphere';
import { PAY_TOOLS } from './entries/pay';
import { SAVING_TOOLS } from './entries/saving';
import { SUBSCRIBER_TOOLS } from './entries/subscriber';

export interface Tool extends ToolEntry {
  isSubscriberOnly: boolean;
}

/** National tools precede the other money tools, so that they lead each category. */
export const ALL_TOOLS: readonly Tool[] = [
  ...EVERYDAY_TOOLS,
  ...ASIAN_TOOLS,
  ...EUROPEAN_TOOLS,
  ...LATIN_AMERICAN_TOOLS,
  ...ANGLOSPHERE_TOOLS,
  ...PAY_TOOLS,
  ...BORROWING_TOOLS,
  ...SAVING_TOOLS,
  ...HOUSEHOLD_TOOLS,
  ...SUBSCRIBER_TOOLS,
].map((entry) => ({ ...entry, isSubscriberOnly: entry.group === 'subscriber' }));

/** Take-home pay is offered everywhere, since it can say that a country has no table. */
export function listTools(country: string): Tool[] {
  const hasRateTable = listRateTables().some((table) => table.country === country);
  return ALL_TOOLS.filter(
    (tool) =>
      (tool.country ?? country) === country &&
      (hasRateTable || !tool.usesRateTable || tool.id === 'take-home-pay'),
  );
}
