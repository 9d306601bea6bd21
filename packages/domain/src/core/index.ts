export * from './endpoint.ts';
export * from './errors.ts';
export * from './field-errors.ts';
export * from './shapes.ts';
export * from './text.ts';
export * from './time.ts';
