import { fromSql } from './from-sql';

export const photos = fromSql(`select 1`);
