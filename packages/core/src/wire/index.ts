export * from './envelope.ts';
export * from './fields.ts';
