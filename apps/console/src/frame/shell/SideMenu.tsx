import { palette, tint, type Profile } from '@arena/shared';
import LogoutIcon from '@mui/icons-material/LogoutOutlined';
import { Box, ButtonBase, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router-dom';
import { MENU_GROUPS, type MenuEntry } from '../area';
import { signOut } from '../server/sign-in';
import { Brand } from './Brand';

const ENTRY = {
  display: 'flex',
  justifyContent: 'flex-start',
  gap: 1.5,
  px: 1.5,
  height: 32,
  borderRadius: 1,
  fontWeight: 500,
  '& svg': { fontSize: 18, color: palette.meta },
  '&:hover': { bgcolor: palette.chip },
  '&.active, &.active svg': { color: palette.accent },
  '&.active': { bgcolor: tint(palette.accent), fontWeight: 600 },
};

export function SideMenu({ entries, editor }: { entries: MenuEntry[]; editor: Profile }): ReactElement {
  const groups = MENU_GROUPS.filter((group) => entries.some((entry) => entry.group === group));
  return (
    <Stack
      component="nav"
      aria-label="Console"
      sx={{ position: 'sticky', top: 0, width: 224, height: '100vh', bgcolor: palette.card }}
    >
      <Box sx={{ px: 2.5, pt: 2.5, pb: 1 }}>
        <Brand />
      </Box>
      <Box sx={{ flex: 1, overflowY: 'auto', px: 1, pb: 1, scrollbarWidth: 'thin' }}>
        {groups.map((group) => (
          <div key={group}>
            <Typography variant="h2" component="p" sx={{ fontSize: 12, px: 1.5, pt: 1.5, pb: 0.25 }}>
              {group}
            </Typography>
            {entries
              .filter((entry) => entry.group === group)
              .map(({ to, label, icon: Icon }) => (
                <ButtonBase key={to} component={NavLink} to={to} sx={ENTRY}>
                  <Icon />
                  {label}
                </ButtonBase>
              ))}
          </div>
        ))}
      </Box>
      <Stack
        direction="row"
        alignItems="center"
        sx={{ py: 1, pl: 2.5, pr: 1, borderTop: 1, borderColor: 'divider' }}
      >
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Typography noWrap>
            <strong>{editor.displayName}</strong>
          </Typography>
          <Typography noWrap variant="caption" component="p">
            {editor.email}
          </Typography>
        </Box>
        <IconButton aria-label="Sign out" title="Sign out" onClick={signOut}>
          <LogoutIcon fontSize="small" />
        </IconButton>
      </Stack>
    </Stack>
  );
}
