export { forgetExpiredLinks, makeLink } from './links';
export { accountJobs } from './mails';
export { accountRoutes, forgetBrowser } from './routes';
export { authenticate, endSignIns, forgetExpiredTokens } from './sign-ins';
