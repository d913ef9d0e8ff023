export { addEvent, describeThreads, openThread, type Subject, sanctionMessage } from './commands';
export { offerReleases } from './handovers';
export { remind } from './pickups';
export { countUnread, listMessages, listThreads } from './queries';
export { chatRoutes } from './routes';
