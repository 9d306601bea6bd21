export * from './api.ts';
export * from './geography.ts';
export * from './tiles.ts';
