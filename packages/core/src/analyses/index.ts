export * from './clip-limits.ts';
export * from './schemas.ts';
