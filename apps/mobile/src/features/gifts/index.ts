export { useBrowse } from './browse-store';
export { GiftRows, GiftSummary } from './gift-rows';
export { GiftScreen } from './gift-screen';
export { HomeScreen } from './home-screen';
export { noteGiftChange, useGift } from './queries';
export { useGiftText } from './texts';
export { GiftThreadCard } from './thread-card';
