export { findPhotoFile } from './find-file';
export { countPiles, decidePhotos, readPile } from './moderation';
export { addPhoto } from './post';
export { removeOwnPhoto, removePhotosOf, sweepPhotos } from './remove';
export { addBlock, addReport, readBlocks, removeBlock } from './safety';
export { readGuestWall, readOwnPhotos, readWall } from './walls';
