export { normalizeImage as default } from './normalize-image';
