export * from './contract';
export * from './pasted-needs';
export * from './rules';
export * from './schemas';
