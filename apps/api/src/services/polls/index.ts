export { pollKeeper, shiftPolls } from './poll-keeper';
export { hasPoll, readPolls } from './results';
export { ownVotes, vote } from './votes';
