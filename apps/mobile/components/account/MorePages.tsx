import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button, Column, FailureNotice } from '..';

interface Page<Row> {
  rows: Row[];
  more: boolean;
}

interface Props<Row> {
  first: Page<Row>;
  fetchAfter: (id: string) => Promise<Page<Row>>;
  renderRow: (row: Row) => ReactNode;
}

/** A saved first page, and older ones on request. */
export function MorePages<Row extends { id: string }>({
  first,
  fetchAfter,
  renderRow,
}: Props<Row>): ReactNode {
  const [loaded, setLoaded] = useState<Page<Row>>();
  // Rows that a refresh pushes off the first page are still among those loaded.
  const older = loaded?.rows.filter((row) => first.rows.every(({ id }) => id !== row.id)) ?? [];
  const rows = [...first.rows, ...older];
  const load = useAction(async () => {
    const page = await fetchAfter(rows.at(-1)?.id ?? '');
    setLoaded({ rows: [...rows, ...page.rows], more: page.more });
  });
  return (
    <Column>
      {rows.map(renderRow)}
      <FailureNotice failure={load.failure} />
      {(loaded ?? first).more && (
        <Button kind="secondary" label="Show older" busy={load.busy} onPress={load.run} />
      )}
    </Column>
  );
}
