export * from './entry';
export * from './operations';
