export { renderReceipt as default } from './render-receipt';
