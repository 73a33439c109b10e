import BackIcon from '@mui/icons-material/ChevronLeft';
import { Box, Link, Stack, Typography } from '@mui/material';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, back, actions, children }: PageProps): ReactElement {
  useEffect(() => {
    document.title = `${title} · Arena staff`;
  }, [title]);
  return (
    <Stack gap={3}>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2}>
        <Box sx={{ flex: '1 1 280px', minWidth: 0, overflowWrap: 'anywhere' }}>
          {back && (
            <Link
              component={RouterLink}
              to={back.to}
              sx={{ display: 'inline-flex', ml: -0.75, fontWeight: 600 }}
            >
              <BackIcon fontSize="small" />
              {back.label}
            </Link>
          )}
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography component="div" color="textSecondary" mt={0.5}>
              {subtitle}
            </Typography>
          )}
        </Box>
        {actions && (
          <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
