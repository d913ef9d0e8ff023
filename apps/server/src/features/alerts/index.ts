export { indexAlerts, matchAlerts, reindexAlerts } from './matching';
export { alertRoutes, listAlerts } from './routes';
