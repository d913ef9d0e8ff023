export * from './common-texts';
export * from './errors';
export * from './format';
export * from './translations';
