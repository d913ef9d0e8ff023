export { serverRoutes } from './routes';
