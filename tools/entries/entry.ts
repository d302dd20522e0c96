import type { AccentId } from '@/constants/accents';
import type { IconName } from '@/constants/icons';
import type { ToolDefinition } from '@/tools/framework';

/** The picker's sections under "Money tools", in order. */
export const TOOL_CATEGORIES = ['pay', 'tax', 'borrowing', 'home', 'saving', 'household'] as const;

export type ToolCategory = (typeof TOOL_CATEGORIES)[number];

/** What the picker needs to know about a tool without loading it. */
export interface ToolEntry {
  /** In kebab case; it is the last segment of the tool's link and its storage key. */
  id: string;
  group: 'everyday' | 'planning' | 'pay' | 'national' | 'subscriber';
  /** Omitted for the everyday tools, which form the grid. */
  category?: ToolCategory;
  /** The translation key under which `title`, `summary` and `keywords` lie. */
  textKey: string;
  icon: IconName;
  accent: AccentId;
  /** The only country in which the tool is offered. */
  country?: string;
  /** True when browsing `country`'s tools is not enough, and the user's region must be it. */
  isForResidentsOnly?: boolean;
  /** True when the tool calculates with the country's rate table. */
  usesRateTable?: boolean;
  relatedIds?: readonly string[];
  /** Omitted for a tool that has its own screen. */
  load?: () => ToolDefinition;
}
