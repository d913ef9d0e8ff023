export { endReservations, eraseGiftsOf, sanctionGift, sanctionGiftsOf } from './partings';
export { giftRoutes } from './routes';
export { insertGifts } from './storage';
