import { fromSql } from './from-sql';

export const media = fromSql(``);
