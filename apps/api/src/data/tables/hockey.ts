export type HockeyTables = Record<never, never>;
