export { Gallery } from './gallery';
export { ADDING_PHOTOS, PhotoField } from './photo-field';
export type { DraftPhoto } from './photo-tile';
export { Thumbnail } from './thumbnail';
export { uploadPhoto } from './upload';
