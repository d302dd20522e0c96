import type { ToolEntry } from '../entry';

export const ASIAN_TOOLS: ToolEntry[] = [];
