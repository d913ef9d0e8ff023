export { erasePhotosOf, photoJobs, removeFiles, removeUnusedPhotos } from './erasing';
export { photoRoutes } from './routes';
export { fileName, readPhoto } from './storage';
export { attachPhotos, sanctionPhotos } from './uses';
