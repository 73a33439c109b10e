import type { BooksProblem } from '@arena/shared';

/** One pass over one kind of record. Its parts are SQL of our own, in which `$1` is the event's id or null. */
export interface Rule {
  area: BooksProblem['area'];
  /** Names the record to a person. */
  label: string;
  from: string;
  /** A record is reported once, for the first of these that it meets. */
  faults: Fault[];
}

type Fault = [condition: string, message: string];

export const inEvent = (column: string): string => `($1::uuid is null or ${column} = $1::uuid)`;

export const fault = (condition: string, sentence: string): Fault => [condition, `'${sentence}'`];

const pounds = (pence: string): string => `to_char((${pence}) / 100.0, 'FM£999999990.00')`;

const differs =
  (show: (value: string) => string) =>
  (stored: string, expected: string, sentence: string): Fault => {
    const [a, b] = [`coalesce(${stored}, 0)`, `coalesce(${expected}, 0)`];
    return [`${a} <> ${b}`, `format('${sentence}', ${show(a)}, ${show(b)})`];
  };

/** Two figures that must be equal, and a sentence with a %s for each. A missing figure is nought. */
export const moneyDiffers = differs(pounds);
export const countDiffers = differs((count) => count);

/** The rows are materialised so that the plan is made for reading everything, which is the usual case. */
export const ruleQuery = ({ label, from, faults }: Rule, limit: number): string => `
  with broken as materialized (
    select ${label} as "where", case ${faults.map(([when, then]) => `when ${when} then ${then}`).join(' ')} end as message
    from ${from} and (${faults.map(([when]) => `(${when})`).join(' or ')})
  )
  select * from broken limit ${limit}`;
