import { fromSql } from './from-sql';

export const polls = fromSql(`select 1`);
