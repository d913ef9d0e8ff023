export * from './grid';
export * from './location';
export * from './point';
