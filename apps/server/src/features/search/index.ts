export { reindexer } from './reindexing';
export { anchorOf, holdsAll, isLikeAny, keyOf, searchFor, storedTermsOf } from './terms';
