import { fromSql } from './from-sql';

export const quiz = fromSql(``);
