import type { ToolEntry } from './entry';

export const PAY_TOOLS: ToolEntry[] = [];
