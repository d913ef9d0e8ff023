export * from './client';
export * from './connection';
export * from './errors';
export * from './polling';
export * from './queries';
export * from './server-address';
export * from './writes';
