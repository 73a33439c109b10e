import { useState, type ReactNode } from 'react';
import { AppText, Button, Card, FailureNotice, Notice } from '..';
import { useAction } from '../../hooks/useAction';
import { askToConfirmEmail } from '../../stores/prizes';
import { useProfileCopy } from '../../stores/session';

/** Draws nothing unless this account must confirm its address before it can win. */
export function ConfirmToWin(): ReactNode {
  const profile = useProfileCopy().data;
  const [sent, setSent] = useState(false);
  const send = useAction(() => askToConfirmEmail().then(() => setSent(true)));
  if (!profile?.mustConfirmEmail || profile.role !== 'visitor') return null;
  return (
    <Card stripe="waiting">
      <AppText variant="heading">Confirm your email to win</AppText>
      <AppText>
        You can enter now, but only a confirmed address can be drawn. Open the link that we send to{' '}
        {profile.email} before the draw.
      </AppText>
      <FailureNotice failure={send.failure} />
      {sent && <Notice tone="good" text="Sent. Check your inbox, then come back here." />}
      <Button
        compact
        kind="secondary"
        label={sent ? 'Send it again' : 'Send the link'}
        busy={send.busy}
        onPress={send.run}
      />
    </Card>
  );
}
