export { Gallery } from './gallery';
export { ADDING_PHOTOS, type DraftPhoto, PhotoField } from './photo-field';
export { Thumbnail } from './thumbnail';
export { uploadPhoto } from './upload';
