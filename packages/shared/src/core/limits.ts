/** Limits that several parts of the product share. A domain keeps its own beside its schemas. */
export const LIMITS = {
  bodyBytes: 128 * 1024,
  nameLength: 120,
  noteLength: 500,
  proseLength: 20_000,
  urlLength: 2000,
  pageSize: 500,
  /** Counting stops here, so that a list stays quick however long it is. */
  listLength: 10_000,
  pricePence: 100_000,
  holdMs: 25_000,
  basketLines: 20,
  qtyPerItem: 10,
  slotClosesMinutes: 15,
  paymentMinutes: 10,
} as const;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
