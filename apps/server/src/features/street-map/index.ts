export { mapStyleUrl, streetMap } from './routes';
