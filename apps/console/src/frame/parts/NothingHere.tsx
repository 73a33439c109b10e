import InboxIcon from '@mui/icons-material/InboxOutlined';
import { Card, Stack, Typography, type SvgIconProps } from '@mui/material';
import type { ComponentType, ReactElement, ReactNode } from 'react';

interface NothingHereProps {
  title: string;
  icon?: ComponentType<SvgIconProps>;
  action?: ReactNode;
  children?: ReactNode;
}

export function NothingHere({
  title,
  icon: Icon = InboxIcon,
  action,
  children,
}: NothingHereProps): ReactElement {
  return (
    <Stack component={Card} alignItems="center" textAlign="center" gap={1} sx={{ px: 2, py: 4 }}>
      <Icon sx={{ fontSize: 36, color: 'text.secondary' }} />
      <Typography variant="h3" component="p">
        {title}
      </Typography>
      {children && (
        <Typography color="textSecondary" maxWidth={460}>
          {children}
        </Typography>
      )}
      {action}
    </Stack>
  );
}
