export * from './schedule.ts';
export * from './team.ts';
