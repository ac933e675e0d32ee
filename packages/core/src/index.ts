export * from './accounts/index.ts';
export * from './analyses/index.ts';
export * from './calendar.ts';
export * from './credits/index.ts';
export * from './shot/index.ts';
export * from './teams/index.ts';
export * from './training/index.ts';
export * from './wire/index.ts';
