import { fromSql } from './from-sql';

export const lane = fromSql(``);
