import MenuIcon from '@mui/icons-material/Menu';
import { Box, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { Waiting } from '../parts/Loaded';
import { Brand } from './Brand';

export function Shell({ menu, children }: { menu: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  // Going anywhere changes the key, which closes the drawer.
  const { key } = useLocation();
  const [openedAt, setOpenedAt] = useState<string>();
  return (
    <Stack direction={isWide ? 'row' : 'column'}>
      {isWide ? (
        <Box sx={{ bgcolor: 'background.paper', displayPrint: 'none' }}>{menu}</Box>
      ) : (
        <Stack component="header" direction="row" gap={1} sx={{ p: 1, bgcolor: 'background.paper' }}>
          <IconButton aria-label="Open the menu" onClick={() => setOpenedAt(key)}>
            <MenuIcon />
          </IconButton>
          <Brand />
          <Drawer
            slotProps={{ paper: { 'aria-label': 'Menu' } }}
            open={openedAt === key}
            onClose={() => setOpenedAt(undefined)}
          >
            {menu}
          </Drawer>
        </Stack>
      )}
      <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1440, px: { xs: 2, md: 4 }, py: 3 }}>
        <Suspense fallback={<Waiting />}>{children}</Suspense>
      </Box>
    </Stack>
  );
}
