export * from './chat.ts';
export * from './join-code.ts';
export * from './schedule.ts';
export * from './standings.ts';
export * from './team.ts';
