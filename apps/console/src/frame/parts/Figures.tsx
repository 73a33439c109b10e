import { palette, typeScale, type Tone } from '@arena/shared';
import { Box, Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

const columnsOf = (least: number): string => `repeat(auto-fit, minmax(${least}px, 1fr))`;

export function Figures({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: { xs: columnsOf(130), sm: columnsOf(180) } }}>
      {children}
    </Box>
  );
}

interface FigureProps {
  label: string;
  value: ReactNode;
  note?: ReactNode;
  tone?: Tone;
}

export function Figure({ label, value, note, tone }: FigureProps): ReactElement {
  return (
    <Card role="group" aria-label={label} sx={{ p: 2, containerType: 'inline-size' }}>
      <Typography variant="h2" component="p" fontSize={12}>
        {label}
      </Typography>
      <Typography
        sx={{
          ...typeScale.title,
          // A sold-out night's takings have six figures.
          fontSize: `min(${typeScale.title.fontSize}px, 14cqi)`,
          color: palette[tone ?? 'headline'],
          fontVariantNumeric: 'tabular-nums',
        }}
      >
        {value}
      </Typography>
      {note && <Typography variant="caption">{note}</Typography>}
    </Card>
  );
}
