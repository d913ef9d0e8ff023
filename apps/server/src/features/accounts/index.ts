export { accountRoutes } from './routes';
export { authenticate, forgetExpiredTokens } from './sign-ins';
