import type { Draw } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { AppText, ListRow, Sheet } from '..';
import { LongCode } from './LongCode';

/** A row that opens a draw's terms. */
export function DrawTerms({ draw }: { draw: Draw }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="document-text-outline" title="Prize terms" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Prize terms" onClose={() => setOpen(false)}>
          {draw.terms.map((paragraph, index) => (
            <AppText key={index}>{paragraph}</AppText>
          ))}
          <LongCode label="The hash of this draw's secret seed" code={draw.seedHash} />
        </Sheet>
      )}
    </>
  );
}
