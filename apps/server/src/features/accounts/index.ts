export { forgetExpiredLinks, makeLink } from './links';
export { accountJobs } from './mails';
export { accountRoutes, forgetBrowser } from './routes';
export { authenticate, endSignIns, forgetExpiredTokens } from './sign-ins';
export { recordHandover } from './track-record';
export { type RecordRow, recordView, showOwnUser } from './views';
