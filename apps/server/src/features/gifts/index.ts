export { giftRoutes } from './routes';
export { insertGifts, type NewGift } from './storage';
