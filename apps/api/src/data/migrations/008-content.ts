import { fromSql } from './from-sql';

export const content = fromSql(``);
