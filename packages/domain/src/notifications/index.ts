export * from './api.ts';
export * from './topics.ts';
