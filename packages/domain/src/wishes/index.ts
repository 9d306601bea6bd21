export * from './api.ts';
export * from './loops.ts';
export * from './rules.ts';
