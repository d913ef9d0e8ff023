export { dataRightsJobs } from './deletion';
export { dataRightsRoutes } from './routes';
