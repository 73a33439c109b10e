/** One row of a file: a question that has yet to be checked, or why it could not be read. */
export type ReadRow = { row: number } & ({ draft: unknown } | { reason: string });
