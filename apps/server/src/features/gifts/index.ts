export { endReservations, eraseGift, eraseGiftsOf, sanctionGift, sanctionGiftsOf } from './partings';
export { listOwn } from './queries';
export { giftRoutes } from './routes';
export { insertGifts } from './storage';
export { askAboutOldGifts } from './waiting';
