export { renderCardPhotos, type CardPhotos } from './card-photos';
export { renderAddressProof, renderJustification } from './documents';
export { generatePerson, toRequestFields, type SamplePerson } from './person';
export type { PhotoTier } from './photo/scene';
export { renderSignature } from './signature';
