export { pointKeeper } from './point-keeper';
export { readVenueMap } from './read-map';
