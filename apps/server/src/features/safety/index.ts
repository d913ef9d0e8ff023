export { listBlocks } from './blocking';
export { endSuspensions } from './decisions';
export { countOpenReports, listDecisionsFor } from './queries';
export { safetyRoutes } from './routes';
