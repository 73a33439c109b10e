import { z } from 'zod';
import { CHOICE_LIMITS, optionList, optionText } from '../competitions/options';
import { endpoint } from '../core/endpoint';
import { byEvent, byId, instant, requiredText, uuid, venueTime } from '../core/fields';
import { apportion } from '../core/money';
import { staffRecords } from '../core/records';

/** How many closed polls keep their results on show. */
export const EARLIER_POLLS = 3;

/** Whole percentages that add up to 100, or all 0 before the first vote. */
export const votePercentages = (counts: readonly number[]): number[] => apportion(100, counts);

export const showVoteCount = (count: number): string =>
  count === 1 ? '1 vote' : `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} votes`;

const pollSchema = z.object({
  id: uuid,
  question: z.string(),
  options: z.array(z.string()),
  closesAt: venueTime,
  /** The votes for each option. */
  counts: z.array(z.int()),
});
export type Poll = z.output<typeof pollSchema>;

const eventPollsSchema = z.object({
  /** The open poll that closes soonest. */
  current: pollSchema.nullable(),
  /** Latest first. */
  closed: z.array(pollSchema),
});
export type EventPolls = z.output<typeof eventPollsSchema>;

export const getPolls = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/polls',
  summary: "Read an event's current poll and its last closed ones, with counts up to a second old",
  access: 'public',
  params: byEvent,
  response: eventPollsSchema,
});

export const listOwnVotes = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/votes',
  summary: "Your votes in an event's polls",
  access: 'signed_in',
  params: byEvent,
  response: z.array(z.object({ pollId: uuid, optionIndex: z.int() })),
});

export const castVote = endpoint({
  method: 'POST',
  path: '/api/polls/:id/vote',
  summary: 'Vote once, with the words of one option. The counts that come back include the vote',
  access: 'signed_in',
  params: byId,
  // Words, because until the first vote an editor may reorder the options under a fan's finger.
  body: z.object({ option: optionText }),
  response: z.object({ optionIndex: z.int(), poll: pollSchema }),
});

export const pollRecords = staffRecords('polls', {
  fields: {
    eventId: uuid,
    question: requiredText(CHOICE_LIMITS.questionLength),
    options: optionList,
    closesAt: instant,
  },
  shown: {
    eventTitle: z.string(),
    timeZone: z.string(),
    frozen: z.boolean(),
    counts: z.array(z.int()),
    state: z.enum(['current', 'waiting', 'closed']),
  },
  filters: { eventId: uuid },
});
export type PollInput = z.output<typeof pollRecords.input>;
export type PollRecord = z.output<typeof pollRecords.record>;
