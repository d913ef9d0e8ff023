export * from './contract';
export * from './wording';
