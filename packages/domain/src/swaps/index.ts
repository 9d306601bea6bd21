export * from './api.ts';
export * from './deadlines.ts';
export * from './events.ts';
export * from './state-machine.ts';
