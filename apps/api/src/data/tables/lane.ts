export type LaneTables = Record<never, never>;
