/** What a tool definition imports. */
export * from './definition';
export * from './fields';
export type * from './results';
