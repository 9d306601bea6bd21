export * from './api.ts';
export * from './filters.ts';
export * from './rules.ts';
