export * from './criteria.ts';
export * from './replay.ts';
export * from './result.ts';
export * from './scores.ts';
