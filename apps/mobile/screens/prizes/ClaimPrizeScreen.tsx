import { showDayAndClock, WIN_STATES, type PrizeClaim } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Card, FailureNotice, Field, Notice, Row, Screen, Tag } from '../../components';
import { SignedInOnly } from '../../components/prizes/SignedInOnly';
import { feel } from '../../device/haptics';
import { useAction } from '../../hooks/useAction';
import { handOverPrize, lookUpClaim } from '../../stores/prizes';
import { useIsSignedIn } from '../../stores/session';

function ClaimCard({ claim, justClaimed }: { claim: PrizeClaim; justClaimed: boolean }): ReactNode {
  const { label, tone } = WIN_STATES[claim.state];
  return (
    <Card>
      <Row>
        <Tag label={label} tone={tone} />
      </Row>
      <AppText variant="figure">{claim.prize}</AppText>
      <AppText>Won by {claim.displayName ?? 'a deleted account'}</AppText>
      <AppText ink="meta">{`${claim.title} · ${claim.eventTitle}`}</AppText>
      {justClaimed && <Notice tone="good" text="Marked as claimed. Hand the prize over." />}
      {!justClaimed && claim.claimedAt && (
        <Notice tone="bad" text={`Already claimed on ${showDayAndClock(claim.claimedAt)}.`} />
      )}
      {claim.state === 'redrawn' && (
        <Notice tone="bad" text={`Do not hand this over. It was redrawn: ${claim.redrawReason}`} />
      )}
    </Card>
  );
}

/** For staff: check a winner's code, then mark the prize as handed over. */
export function ClaimPrizeScreen(): ReactNode {
  const [code, setCode] = useState('');
  const [found, setFound] = useState<{ claim: PrizeClaim; justClaimed: boolean }>();
  const claimable = found?.claim.state === 'to_claim';
  const check = useAction(async () => setFound({ claim: await lookUpClaim(code), justClaimed: false }));
  const handOver = useAction(async () => {
    setFound({ claim: await handOverPrize(code), justClaimed: true });
    feel('success');
  });
  const codeProblem = check.failure?.kind === 'refused' ? check.failure.message : undefined;

  function type(text: string): void {
    setCode(text);
    setFound(undefined);
    check.clearFailure();
    handOver.clearFailure();
  }

  const action = claimable ? (
    <Button label="Mark as claimed" busy={handOver.busy} onPress={handOver.run} />
  ) : found ? (
    <Button kind="secondary" label="Check another code" onPress={() => type('')} />
  ) : (
    <Button label="Check the code" disabled={!code.trim()} busy={check.busy} onPress={check.run} />
  );
  return (
    <Screen footer={useIsSignedIn() && action}>
      <SignedInOnly toSee="prize claims">
        <Field
          label="Claim code"
          hint="Eight letters and numbers, under Your wins on the winner's phone."
          error={codeProblem}
          value={code}
          onChangeText={type}
          onSubmitEditing={() => void (code.trim() && check.run())}
          editable={!check.busy && !handOver.busy}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={12}
        />
        <FailureNotice failure={handOver.failure ?? (codeProblem ? undefined : check.failure)} />
        {found && <ClaimCard {...found} />}
      </SignedInOnly>
    </Screen>
  );
}
