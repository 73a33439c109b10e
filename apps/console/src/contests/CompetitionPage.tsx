import { COMPETITION_KINDS, type CompetitionRecord } from '@arena/shared';
import { Box, Button, Link, Stack, Tab, Tabs } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify, useRecordContext } from 'react-admin';
import { Panel, RecordForm } from '../frame';
import { DrawWinners } from '../quiz/prizes/DrawWinners';
import { CompetitionInputs, NEW_COMPETITION } from './CompetitionInputs';
import { CompetitionTag } from './EventCompetitions';

function Summary(): ReactElement {
  const competition = useRecordContext<CompetitionRecord>()!;
  const { kind, eventTitle, entryCount } = competition;
  return (
    <>
      <CompetitionTag competition={competition} /> {COMPETITION_KINDS[kind]} · {eventTitle} ·{' '}
      {entryCount === 1 ? '1 entry' : `${entryCount.toLocaleString('en-GB')} entries`}
    </>
  );
}

function PublicLink({ link }: { link: string }): ReactElement {
  const notify = useNotify();
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(link).then(() => notify('Link copied', { type: 'success' }));
  return (
    <Panel
      title="Public link"
      hint="Post it on the event’s social pages. Its preview shows the prize and the artwork."
    >
      <Stack direction="row" alignItems="center" justifyContent="space-between" gap={2}>
        <Link href={link} target="_blank" sx={{ overflowWrap: 'anywhere' }}>
          {link}
        </Link>
        <Button variant="outlined" onClick={copy}>
          Copy
        </Button>
      </Stack>
    </Panel>
  );
}

function Parts({ form }: { form: ReactElement }): ReactElement {
  const { id, link } = useRecordContext<CompetitionRecord>()!;
  const [part, setPart] = useState('details');
  return (
    <>
      <Tabs value={part} onChange={(_, next: string) => setPart(next)} aria-label="Parts of the competition">
        <Tab value="details" label="Details" />
        <Tab value="draw" label="Draw" />
      </Tabs>
      {part === 'draw' && <DrawWinners drawId={id} />}
      {/* Kept in the page, so that the form keeps what was typed. */}
      <Stack gap={3} display={part === 'details' ? 'flex' : 'none'}>
        <Box maxWidth={880}>
          <PublicLink link={link} />
        </Box>
        {form}
      </Stack>
    </>
  );
}

export const CompetitionPage = (): ReactElement => (
  <RecordForm
    stay
    defaultValues={NEW_COMPETITION}
    deleteWarning="Its public link stops working. A competition that someone has entered cannot be deleted."
    subtitle={<Summary />}
    around={(form) => <Parts form={form} />}
  >
    <CompetitionInputs />
  </RecordForm>
);
