import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Inputs side by side, which wrap on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 2, '& > *': { flex: '1 1 200px', minWidth: 0 } }}
    >
      {children}
    </Box>
  );
}
