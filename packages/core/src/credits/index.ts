export * from './allowance.ts';
export * from './catalogue.ts';
export * from './periods.ts';
export * from './schemas.ts';
export * from './sources.ts';
export * from './subscription.ts';
