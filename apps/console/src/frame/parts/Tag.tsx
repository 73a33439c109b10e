import { corner, palette, tint, type Tone } from '@arena/shared';
import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function Tag({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        display: 'inline-block',
        px: 1,
        borderRadius: `${corner.tag}px`,
        fontSize: 12,
        fontWeight: 600,
        lineHeight: '22px',
        whiteSpace: 'nowrap',
        color: palette[tone],
        bgcolor: tint(palette[tone]),
      }}
    >
      {children}
    </Box>
  );
}
