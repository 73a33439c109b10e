import { chooseArenaTeam, fetchHockeyNow, type HockeySetUp } from '@arena/shared';
import { Alert, Button, MenuItem, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { showInZone, useAction } from '../../frame';

export function SourceStatus({ triedAt, problem }: NonNullable<HockeySetUp['source']>): ReactElement {
  const fetchNow = useAction(fetchHockeyNow);
  const when = triedAt ? ` Last asked ${showInZone(triedAt)}.` : '';
  const status = problem
    ? `The league’s source is failing, so fans see the last good copy. ${problem}`
    : 'The league’s source is asked every five minutes. What it sends replaces any changes made here.';
  return (
    <Alert
      severity={problem || fetchNow.error ? 'warning' : 'info'}
      action={
        <Button
          color="inherit"
          sx={{ whiteSpace: 'nowrap' }}
          loading={fetchNow.isPending}
          onClick={() => fetchNow.mutate()}
        >
          Fetch now
        </Button>
      }
    >
      {fetchNow.error?.message ?? status + when}
    </Alert>
  );
}

export function TeamChoice({ team, teams }: Pick<HockeySetUp, 'team' | 'teams'>): ReactElement {
  const choose = useAction(chooseArenaTeam, 'Team saved');
  const hint = team
    ? 'Fans see only its games, and its row stands out in the table.'
    : 'Until you choose one, fans see every team’s games.';
  return (
    <TextField
      select
      label="The arena’s team"
      value={team ?? ''}
      error={choose.isError}
      helperText={choose.error?.message ?? hint}
      onChange={({ target }) => choose.mutate({ body: { team: target.value || null } })}
      sx={{ maxWidth: 400, m: 0 }}
    >
      <MenuItem value="">None</MenuItem>
      {teams.map((name) => (
        <MenuItem key={name} value={name}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );
}
