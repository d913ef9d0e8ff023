export * from './typed-text';
export * from './words';
