export { findMedia } from './find-media';
export { checkUpload, storeMedia } from './store-media';
export { sweepMedia } from './sweep-media';
