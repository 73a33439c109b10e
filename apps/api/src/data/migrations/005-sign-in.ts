import { fromSql } from './from-sql';

export const signIn = fromSql(``);
