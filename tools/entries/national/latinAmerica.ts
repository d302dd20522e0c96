import type { ToolEntry } from '../entry';

export const LATIN_AMERICAN_TOOLS: ToolEntry[] = [];
