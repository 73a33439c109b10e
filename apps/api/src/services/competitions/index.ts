export { competitionKeeper, shiftCompetitions } from './competition-keeper';
export { competitionQualifiers, enter, ownEntries, ownEntry } from './entries';
export { competitionBanners, readCompetition, readCompetitions } from './listing';
