export type PrizesTables = Record<never, never>;
