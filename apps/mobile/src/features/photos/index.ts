export { Gallery } from './gallery';
export { Thumbnail } from './thumbnail';
