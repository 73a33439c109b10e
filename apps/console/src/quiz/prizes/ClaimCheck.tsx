import {
  checkClaimCode,
  markPrizeClaimed,
  showClaimCode,
  showDayAndClock,
  type PrizeClaim,
} from '@arena/shared';
import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { CallForm, client, Page, Panel, useAction } from '../../frame';

function verdictOn({ claimedAt, redrawReason }: PrizeClaim): string {
  if (redrawReason !== null) return `Do not hand this over. It was redrawn: ${redrawReason}`;
  return claimedAt ? `Already claimed on ${showDayAndClock(claimedAt)}.` : 'Not claimed yet.';
}

function FoundClaim({ claim }: { claim: PrizeClaim }): ReactElement {
  const mark = useAction(markPrizeClaimed);
  const isOpen = claim.state === 'to_claim';
  const code = claim.claimCode ?? '';
  return (
    <Alert severity={mark.isSuccess ? 'success' : isOpen && !mark.isError ? 'info' : 'error'}>
      <AlertTitle>{`${showClaimCode(code)}: ${claim.prize}`}</AlertTitle>
      <Stack gap={1} alignItems="flex-start">
        <span>{`Won by ${claim.displayName ?? 'a deleted account'} in ${claim.title}, at ${claim.eventTitle}.`}</span>
        <b>
          {mark.isSuccess
            ? 'Marked as claimed. Hand the prize over.'
            : (mark.error?.message ?? verdictOn(claim))}
        </b>
        {isOpen && !mark.isSuccess && (
          <Button
            variant="contained"
            loading={mark.isPending}
            onClick={() => mark.mutate({ body: { code } })}
          >
            Mark as claimed
          </Button>
        )}
      </Stack>
    </Alert>
  );
}

export function ClaimCheck(): ReactElement {
  const [claim, setClaim] = useState<PrizeClaim>();
  async function check(body: { code: string }): Promise<void> {
    setClaim(undefined);
    setClaim(await client.call(checkClaimCode, { body }));
  }
  return (
    <Panel title="Check a claim code" hint="A winner's code is in the app, under Account, then Your wins.">
      <Stack gap={2}>
        <Box maxWidth={360}>
          <CallForm schema={checkClaimCode.body} submitLabel="Check" onSubmit={check}>
            <TextInput source="code" label="Claim code" autoComplete="off" />
          </CallForm>
        </Box>
        {claim && <FoundClaim claim={claim} />}
      </Stack>
    </Panel>
  );
}

export const ClaimsPage = (): ReactElement => (
  <Page title="Prize claims">
    <Box maxWidth={880}>
      <ClaimCheck />
    </Box>
  </Page>
);
