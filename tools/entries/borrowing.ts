import type { ToolEntry } from './entry';

export const BORROWING_TOOLS: ToolEntry[] = [];
