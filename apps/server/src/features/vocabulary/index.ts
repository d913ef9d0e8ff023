export { explainerOf, type IndexedText, namesIn } from './explanation';
export { isQuality, vocabularyVersion } from './lexicon';
export { fits, searchOf, termsOf } from './matching';
export { needOf } from './needs';
export { isToken } from './senses';
