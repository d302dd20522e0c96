export * from './catalog';
export * from './convert';
export * from './preferences';
