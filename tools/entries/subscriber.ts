import type { ToolEntry } from './entry';

export const SUBSCRIBER_TOOLS: ToolEntry[] = [];
