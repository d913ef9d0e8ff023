export { scrubDisk } from './deletion';
export { enforceRetention, planRetention } from './retention';
export { dataRightsRoutes } from './routes';
