export { removePhotosOf } from './remove';
