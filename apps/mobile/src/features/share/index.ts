export { ShareButton, shareUrl } from './share-button';
