export { EditGiftScreen, NewGiftScreen } from './screens';
