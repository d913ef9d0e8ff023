export { enforceRetention, planRetention } from './retention';
export { dataRightsRoutes } from './routes';
export { scrubDisk } from './scrubbing';
