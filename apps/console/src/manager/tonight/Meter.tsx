import { palette, type Tone } from '@arena/shared';
import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface MeterProps {
  label: ReactNode;
  figure: ReactNode;
  /** From 0 to 1. */
  share: number;
  tone: Tone;
}

export function Meter({ label, figure, share, tone }: MeterProps): ReactElement {
  return (
    <div>
      <Stack direction="row" justifyContent="space-between" gap={1} sx={{ fontSize: 13, mb: 0.25 }}>
        <span>{label}</span>
        <Box component="span" sx={{ whiteSpace: 'nowrap', fontVariantNumeric: 'tabular-nums' }}>
          {figure}
        </Box>
      </Stack>
      <Box sx={{ height: 6, borderRadius: 3, bgcolor: palette.chip }}>
        <Box
          sx={{ height: 1, borderRadius: 3, bgcolor: palette[tone] }}
          style={{ width: `${share * 100}%` }}
        />
      </Box>
    </div>
  );
}
