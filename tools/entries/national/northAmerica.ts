import type { ToolEntry } from '../entry';

export const NORTH_AMERICAN_TOOLS: ToolEntry[] = [];
