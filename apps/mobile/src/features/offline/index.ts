export { useOpenHandoversKept } from './open-handovers';
