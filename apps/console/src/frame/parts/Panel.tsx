import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title?: string;
  hint?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A small capital label above its content. */
export function Section({ title, hint, actions, children }: SectionProps): ReactElement {
  return (
    <Stack component="section" gap={1} minWidth={0}>
      {(title || actions) && (
        <Stack direction="row" alignItems="flex-end" justifyContent="space-between" flexWrap="wrap" gap={1}>
          <div>
            {title && <Typography variant="h2">{title}</Typography>}
            {hint && <Typography color="textSecondary">{hint}</Typography>}
          </div>
          <Stack direction="row" flexWrap="wrap" gap={1}>
            {actions}
          </Stack>
        </Stack>
      )}
      {children}
    </Stack>
  );
}

/** A section on a card. `flush` is for a table, which runs to the edges and can be scrolled by keyboard. */
export function Panel({ flush, children, ...section }: SectionProps & { flush?: boolean }): ReactElement {
  return (
    <Section {...section}>
      <Card tabIndex={flush ? 0 : undefined} sx={{ flex: 1, ...(flush ? { overflowX: 'auto' } : { p: 2 }) }}>
        {children}
      </Card>
    </Section>
  );
}
