import { hash } from 'node:crypto';
import type { DrawRecord } from '@arena/shared';

/** Published with every record. Changing it would stop past draws from verifying. */
export const DRAW_RULE =
  'seedHash is the SHA-256 of the seed. Entries are sorted by the SHA-256 of "<seed>:<entry id>" in hexadecimal, lowest first. The first ones win, and each redraw takes the next.';

export const hashSeed = (seed: string): string => hash('sha256', seed);

/** A shuffle that anyone with the seed can repeat, whatever order `keys` come in. */
export function orderBySeed<Key extends string | number>(seed: string, keys: readonly Key[]): Key[] {
  return keys
    .map((key) => ({ key, lot: hash('sha256', `${seed}:${key}`) }))
    .sort((a, b) => (a.lot < b.lot ? -1 : 1))
    .map(({ key }) => key);
}

/** Works a draw out again from its record alone. `promisedHash` is the hash that was shown before the draw. */
export function checkDrawRecord(
  record: DrawRecord,
  promisedHash = record.seedHash,
): { winners: string[]; problems: string[] } {
  const { seed, seedHash, entryIds, picks, winnersCount } = record;
  const redrawn = new Set(picks.filter((pick) => pick.redrawReason !== null).map((pick) => pick.entryId));
  const drawn = orderBySeed(seed, entryIds).slice(0, winnersCount + redrawn.size);
  const faults: [boolean, string][] = [
    [hashSeed(seed) !== seedHash, 'The seed does not match its hash.'],
    [seedHash !== promisedHash.toLowerCase(), 'The hash is not the one that was shown before the draw.'],
    [new Set(entryIds).size !== entryIds.length, 'An entry is listed more than once.'],
    [
      drawn.join() !== picks.map((pick) => pick.entryId).join(),
      'The published winners are not the ones that the seed gives.',
    ],
  ];
  return {
    winners: drawn.filter((entryId) => !redrawn.has(entryId)),
    problems: faults.filter(([isFault]) => isFault).map(([, problem]) => problem),
  };
}
