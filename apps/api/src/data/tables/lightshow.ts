export type LightshowTables = Record<never, never>;
