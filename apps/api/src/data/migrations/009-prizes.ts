import { fromSql } from './from-sql';

export const prizes = fromSql(``);
