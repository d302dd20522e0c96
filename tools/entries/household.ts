import type { ToolEntry } from './entry';

export const HOUSEHOLD_TOOLS: ToolEntry[] = [];
