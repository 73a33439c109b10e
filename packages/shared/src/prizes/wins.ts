import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byId, requiredText, text, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { Tone } from '../core/tokens';
import { contestKindSchema } from './prize';

export const winStateSchema = z.enum(['credited', 'to_claim', 'claimed', 'redrawn']);
export type WinState = z.output<typeof winStateSchema>;

export const WIN_STATES: Record<WinState, { label: string; tone: Tone }> = {
  credited: { label: 'Credit added', tone: 'good' },
  to_claim: { label: 'To claim', tone: 'waiting' },
  claimed: { label: 'Claimed', tone: 'good' },
  redrawn: { label: 'Redrawn', tone: 'bad' },
};

export const winSchema = z.object({
  entryId: uuid,
  drawId: uuid,
  kind: contestKindSchema,
  title: z.string(),
  eventTitle: z.string(),
  prize: z.string(),
  howToClaim: z.string(),
  state: winStateSchema,
  claimCode: z.string().nullable(),
  wonAt: venueTime,
  claimedAt: venueTime.nullable(),
  redrawReason: z.string().nullable(),
});
export type Win = z.output<typeof winSchema>;

/** Where one person stands in one draw. */
export const entryStandingSchema = z.object({
  entryId: uuid,
  state: z.enum(['entered', 'not_qualified', 'staff', 'unconfirmed', 'won', 'not_drawn']),
  win: winSchema.nullable(),
});
export type EntryStanding = z.output<typeof entryStandingSchema>;

export const listMyWins = endpoint({
  method: 'GET',
  path: '/api/me/wins',
  summary: 'Your prizes, newest first, and when it is next worth asking',
  access: 'signed_in',
  response: z.object({ wins: z.array(winSchema), askAgainInMs: z.int().nullable() }),
});

/** 4CDE FGH7 */
export const showClaimCode = (code: string): string => code.replace(/^(.{4})/, '$1 ');

const claimBody = z.object({
  code: text(40)
    .overwrite((typed) => typed.toUpperCase().replace(/[\s-]/g, ''))
    .min(1, 'Enter the claim code.'),
});
const claimSchema = winSchema.extend({ displayName: z.string().nullable() });
export type PrizeClaim = z.output<typeof claimSchema>;

export const checkClaimCode = endpoint({
  method: 'POST',
  path: '/api/staff/claims/check',
  summary: 'Look up a claim code, changing nothing',
  access: 'lane',
  body: claimBody,
  response: claimSchema,
});

export const markPrizeClaimed = endpoint({
  method: 'POST',
  path: '/api/staff/claims',
  summary: 'Mark a prize as handed over. A code works once',
  access: 'lane',
  body: claimBody,
  response: claimSchema,
});

const winnerSchema = claimSchema.extend({ email: z.string().nullable(), phone: z.string().nullable() });
export type DrawWinner = z.output<typeof winnerSchema>;

export const getDrawWinners = endpoint({
  method: 'GET',
  path: '/api/staff/draws/:id',
  summary: "A draw's state, and its winners with their contact details",
  access: 'editor',
  params: byId,
  response: z.object({
    seedHash: z.string(),
    drawsAt: venueTime,
    drawnAt: venueTime.nullable(),
    entryCount: z.int(),
    winnersCount: z.int(),
    winners: z.array(winnerSchema),
  }),
});

export const publishedReason = z.object({ reason: requiredText(LIMITS.noteLength) });

export const redrawPrize = endpoint({
  method: 'POST',
  path: '/api/staff/wins/:id/redraw',
  summary: "Pass an entry's unclaimed prize to the next entry in the order. The reason is published",
  access: 'editor',
  params: byId,
  body: publishedReason,
  response: done,
});
