export { addEvent, describeThreads, openThread, type Subject } from './commands';
export { chatRoutes } from './routes';
