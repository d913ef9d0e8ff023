export { endReservations, eraseGift, eraseGiftsOf, sanctionGift, sanctionGiftsOf } from './partings';
export { listFitting, listOwn, showGift } from './queries';
export { giftRoutes } from './routes';
export { insertGifts, reindexGifts } from './storage';
export { askAboutOldGifts } from './waiting';
