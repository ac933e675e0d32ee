export * from './credentials.ts';
export * from './profile.ts';
