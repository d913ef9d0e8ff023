export { reindexer } from './reindexing';
export { anchorOf, hasKey, holdsAll, isLikeAny, keyOf, searchFor, storedTermsOf } from './terms';
