export { fixtureKeeper, leagueRowKeeper } from './keepers';
export { chooseTeam, readLeague, readSetUp } from './read-league';
export { fetchNow, fetchWhenDue } from './refresh';
export { importFile, readHockeyFile } from './upload/read-file';
