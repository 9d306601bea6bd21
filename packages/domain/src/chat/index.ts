export * from './api.ts';
export * from './contact-warning.ts';
