export { exclusiveKeeper } from './exclusive-keeper';
export { exclusiveCards, readExclusive } from './exclusives';
export { copyContent, shiftContent } from './move-content';
