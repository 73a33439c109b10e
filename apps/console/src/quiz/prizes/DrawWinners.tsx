import {
  drawRecordPath,
  getDrawWinners,
  redrawPrize,
  showDayAndClock,
  WIN_STATES,
  type DrawWinner,
} from '@arena/shared';
import TrophyIcon from '@mui/icons-material/EmojiEventsOutlined';
import { Button, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import {
  Figure,
  Figures,
  FormDialog,
  Loaded,
  NothingHere,
  Panel,
  Tag,
  useAction,
  useEndpoint,
} from '../../frame';
import { ClaimCheck } from './ClaimCheck';

function Redraw({ entryId }: { entryId: string }): ReactElement {
  const redraw = useAction(redrawPrize, 'Prize redrawn');
  return (
    <FormDialog
      label="Redraw"
      button={{ size: 'small' }}
      title="Redraw this prize"
      schema={redrawPrize.body}
      submitLabel="Redraw"
      onSubmit={(body) => redraw.mutateAsync({ params: { id: entryId }, body })}
    >
      <Typography mb={2}>
        This claim code stops working, and the next entry in the drawn order wins, if there is one. It cannot
        be undone.
      </Typography>
      <TextInput source="reason" helperText="This is published with the draw, so name nobody." />
    </FormDialog>
  );
}

const WinnersTable = ({ winners }: { winners: DrawWinner[] }): ReactElement => (
  <Table>
    <TableHead>
      <TableRow>
        {['Winner', 'Email', 'Phone', 'Prize'].map((heading) => (
          <TableCell key={heading}>{heading}</TableCell>
        ))}
        <TableCell align="right">Action</TableCell>
      </TableRow>
    </TableHead>
    <TableBody>
      {winners.map(({ entryId, displayName, email, phone, state, redrawReason }) => (
        <TableRow key={entryId}>
          <TableCell>{displayName ?? 'Deleted account'}</TableCell>
          <TableCell>{email ?? '–'}</TableCell>
          <TableCell>{phone ?? '–'}</TableCell>
          <TableCell>
            <Tag tone={WIN_STATES[state].tone}>{WIN_STATES[state].label}</Tag> {redrawReason}
          </TableCell>
          <TableCell align="right">{state === 'to_claim' && <Redraw entryId={entryId} />}</TableCell>
        </TableRow>
      ))}
    </TableBody>
  </Table>
);

/** A draw's state, its winners and their claims. */
export function DrawWinners({ drawId }: { drawId: string }): ReactElement {
  const query = useEndpoint(getDrawWinners, { params: { id: drawId } }, { everyMs: 5000 });
  return (
    <Loaded query={query}>
      {({ seedHash, drawsAt, drawnAt, entryCount, winnersCount, winners }) => (
        <>
          <Figures>
            <Figure label={drawnAt ? 'Drawn' : 'To be drawn'} value={showDayAndClock(drawnAt ?? drawsAt)} />
            <Figure label="Entries in the draw" value={drawnAt ? entryCount.toLocaleString('en-GB') : '–'} />
            <Figure
              label="Prizes given"
              value={`${winners.filter(({ state }) => state !== 'redrawn').length} of ${winnersCount}`}
            />
          </Figures>
          {winners.length > 0 ? (
            <Panel title="Winners" flush>
              <WinnersTable winners={winners} />
            </Panel>
          ) : (
            <NothingHere icon={TrophyIcon} title={drawnAt ? 'Nobody qualified' : 'No winners yet'}>
              {drawnAt
                ? 'The draw ran with no entries, so no prize was given.'
                : 'The draw runs by itself, and winners are told in the app.'}
            </NothingHere>
          )}
          {winners.some(({ claimCode }) => claimCode) && <ClaimCheck />}
          <Panel
            title="Seed hash"
            hint="Fans see this too. The seed itself is shown to nobody until the draw."
            actions={
              drawnAt && (
                <Button href={drawRecordPath(drawId)} target="_blank">
                  Published record
                </Button>
              )
            }
          >
            <Typography fontFamily="monospace" sx={{ overflowWrap: 'anywhere' }}>
              {seedHash}
            </Typography>
          </Panel>
        </>
      )}
    </Loaded>
  );
}
