import { fromSql } from './from-sql';

export const guide = fromSql(`select 1`);
