import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Tag } from '../parts/Tag';

export function Brand(): ReactElement {
  return (
    <Stack direction="row" alignItems="center" gap={1}>
      <img src={`${import.meta.env.BASE_URL}mark.svg`} alt="" width={28} height={28} />
      <Typography variant="h6" component="span">
        Arena
      </Typography>
      <Tag tone="staff">Staff</Tag>
    </Stack>
  );
}
