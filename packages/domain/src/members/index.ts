export * from './api.ts';
export * from './display-name.ts';
export * from './member.ts';
