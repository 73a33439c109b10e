import { fromSql } from './from-sql';

export const competitions = fromSql(`select 1`);
