import type { ToolEntry } from '../entry';

export const EUROPEAN_TOOLS: ToolEntry[] = [];
