export { useLiveUpdates } from './live-updates';
