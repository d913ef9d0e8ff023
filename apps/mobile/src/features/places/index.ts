export { AreaMap } from './area-map';
export { useGeoService } from './hooks';
export { type LocationDraft, locationDraftOf, withTypedTown } from './location-draft';
export { LocationField } from './location-field';
export { PinMap } from './pin-map';
export { PlacePicker } from './place-picker';
export { usePlace } from './place-store';
