import { fixtureSchema, HOCKEY_LIMITS, leagueRowSchema, requiredText } from '@arena/shared';
import { z } from 'zod';
import { fixtureRules, leagueRowRules, type RowRules } from './rules';

const TIMEOUT_MS = 10_000;

/** Its message is for editors and the log, so it never holds the address, which may hold a key. */
export class SourceProblem extends Error {}

const listOf = <Row>(row: z.ZodType<Row>, rules: RowRules<NoInfer<Row>>, most: number) =>
  z
    .array(row)
    .max(most)
    .superRefine(
      (rows, context) => {
        const keys = rows.map(rules.keyOf);
        rows.forEach((entry, index) => {
          const fault = rules.faultIn(entry);
          if (fault) context.addIssue({ code: 'custom', path: [index, fault[0]], message: fault[1] });
          if (keys.indexOf(keys[index]!) < index)
            context.addIssue({ code: 'custom', path: [index], message: 'It repeats an earlier entry.' });
        });
      },
      { when: ({ issues }) => issues.length === 0 },
    )
    .default([]);

const sourceSchema = z.object({
  fixtures: listOf(
    fixtureSchema.extend({ externalId: requiredText().optional() }),
    fixtureRules,
    HOCKEY_LIMITS.fixtures,
  ),
  table: listOf(leagueRowSchema, leagueRowRules, HOCKEY_LIMITS.table),
});

async function download(address: string, timeoutMs: number): Promise<unknown> {
  const response = await fetch(address, {
    headers: { accept: 'application/json' },
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new SourceProblem(`It answered with status ${response.status}.`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    if ((size += chunk.length) > HOCKEY_LIMITS.bytes) throw new SourceProblem('Its answer is over 1 MB.');
    chunks.push(chunk);
  }
  return new Blob(chunks as Uint8Array<ArrayBuffer>[]).text().then(JSON.parse);
}

function explain(error: Error): never {
  if (error instanceof SourceProblem) throw error;
  if (error instanceof SyntaxError) throw new SourceProblem('Its answer is not JSON.');
  throw new SourceProblem(error.name === 'TimeoutError' ? 'It took too long.' : 'It could not be reached.');
}

/** Throws a `SourceProblem` unless the whole answer is sound, and holds something. */
export async function readSource(
  address: string,
  timeoutMs = TIMEOUT_MS,
): Promise<z.output<typeof sourceSchema>> {
  const { data, error } = sourceSchema.safeParse(await download(address, timeoutMs).catch(explain));
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new SourceProblem(`Its answer is wrong at ${z.core.toDotPath(path) || 'the start'}: ${message}`);
  }
  if (data.fixtures.length + data.table.length === 0)
    throw new SourceProblem('Its answer has no fixtures and no table.');
  return data;
}
