export { saveCues, shiftCues, startShow, stopShow } from './direct-show';
export { hasLightshow, readLightshow, readStaffLightshow, watchSignal } from './read-show';
