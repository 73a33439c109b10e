export type PollsTables = Record<never, never>;
