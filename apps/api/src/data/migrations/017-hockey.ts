import { fromSql } from './from-sql';

export const hockey = fromSql(`select 1`);
