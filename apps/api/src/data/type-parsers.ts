const [INT8, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Both engines give counts as numbers, dates as text and moments as UTC instants. */
export const TYPE_PARSERS: Record<number, (value: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: (value) => new Date(value).toISOString(),
};
