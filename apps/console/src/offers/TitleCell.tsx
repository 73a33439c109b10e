import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { MediaView } from './MediaView';

interface TitleCellProps {
  picture: string | null;
  title: string;
  note: string;
}

export function TitleCell({ picture, title, note }: TitleCellProps): ReactElement {
  return (
    <Stack direction="row" alignItems="center" gap={1.5}>
      <MediaView address={picture} width={64} />
      <div>
        <Typography fontWeight={600}>{title}</Typography>
        <Typography variant="caption">{note}</Typography>
      </div>
    </Stack>
  );
}
