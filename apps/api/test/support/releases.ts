import { fileURLToPath } from 'node:url';

/** Holds a dump of each release's demo database. Once a release is out, its dump is never made again. */
export const RELEASES_FOLDER = fileURLToPath(new URL('../releases', import.meta.url));

/** Of the demo's three accounts, in every dump. */
export const FIXTURE_PASSWORD = 'kept-from-a-release';
