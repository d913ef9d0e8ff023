export { giftRoutes } from './routes';
export { insertGifts } from './storage';
