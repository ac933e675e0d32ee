export * from './entry.ts';
export * from './streak.ts';
export * from './sync.ts';
export * from './typed-minutes.ts';
