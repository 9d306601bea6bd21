export * from './api.ts';
export * from './details.ts';
export * from './filters.ts';
export * from './received.ts';
export * from './rules.ts';
export * from './search.ts';
