export * from './buttons';
export * from './chips';
export * from './feedback';
export * from './fields';
export * from './form';
export * from './icon';
export * from './illustration';
export * from './layout';
export * from './menu';
export * from './rows';
export * from './screen';
export * from './segmented';
export * from './sheet';
export * from './text';
export * from './theme';
export * from './use-settled';
// `./list` is imported by its own path, which keeps the list library out of the first screen's download.
