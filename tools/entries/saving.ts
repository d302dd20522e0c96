import type { ToolEntry } from './entry';

export const SAVING_TOOLS: ToolEntry[] = [];
