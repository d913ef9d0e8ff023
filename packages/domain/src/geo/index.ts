export * from './grid';
export * from './location';
export * from './pins';
export * from './point';
