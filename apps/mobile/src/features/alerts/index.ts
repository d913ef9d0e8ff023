export { AlertOffer } from './alert-offer';
export { SavedSearches } from './saved-searches';
