export { photoRoutes } from './routes';
export { removeUnusedPhotos } from './storage';
export { attachPhotos } from './uses';
