export { announce } from './announce';
export { liveRoute } from './sockets';
