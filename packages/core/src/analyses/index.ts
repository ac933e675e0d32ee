export * from './clip-limits.ts';
export * from './compare-shots.ts';
export * from './describe-evidence.ts';
export * from './finished-shot.ts';
export * from './replay-framing.ts';
export * from './replay-timing.ts';
export * from './schemas.ts';
