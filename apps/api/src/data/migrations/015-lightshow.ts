import { fromSql } from './from-sql';

export const lightshow = fromSql(`select 1`);
