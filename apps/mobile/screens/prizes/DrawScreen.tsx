import { drawRecordPath, showDayAndClock, type Draw, type DrawOutcome } from '@arena/shared';
import { openBrowserAsync } from 'expo-web-browser';
import { useLayoutEffect, type ReactNode } from 'react';
import { AppText, Button, Card, Loaded, Notice, Screen, ScreenTitle, Section } from '../../components';
import { LongCode } from '../../components/prizes/LongCode';
import { onServer } from '../../config/settings';
import type { ScreenProps } from '../../navigation/types';
import { draws } from '../../stores/prizes';
import { counted } from '../../utils/wording';

function Picks({ outcome, entryId }: { outcome: DrawOutcome; entryId?: string }): ReactNode {
  if (outcome.picks.length === 0) return <AppText>No entry qualified, so no prize was given.</AppText>;
  return outcome.picks.map((pick) => {
    const fate = pick.redrawReason === null ? 'Winner' : `Redrawn: ${pick.redrawReason}`;
    return (
      <LongCode
        key={pick.entryId}
        label={pick.entryId === entryId ? `${fate} (your entry)` : fate}
        code={pick.entryId}
      />
    );
  });
}

function Steps({ draw, entryId }: { draw: Draw; entryId?: string }): ReactNode {
  const { outcome } = draw;
  return (
    <>
      <Section label="1. Before the first entry">
        <Card>
          <AppText>
            A secret random seed was fixed. Only its hash, a kind of fingerprint, is shown until the draw, to
            staff too. Any other seed would have a different hash.
          </AppText>
          <LongCode label="Hash" code={draw.seedHash} />
        </Card>
      </Section>
      <Section label="2. Entering">
        <Card>
          <AppText>Each entry gets a random id. The ids that qualify are published, with no names.</AppText>
          {entryId && <LongCode label="Your entry id" code={entryId} />}
          {outcome?.notes.map((note) => (
            <Notice key={note} text={note} />
          ))}
        </Card>
      </Section>
      <Section label={`3. The draw, ${showDayAndClock(outcome?.drawnAt ?? draw.drawsAt)}`}>
        <Card>
          <AppText>
            {outcome
              ? `The seed put ${counted(outcome.entryCount, 'entry', 'entries')} in a random order. The first win, and a redraw takes the next.`
              : 'The seed will be shown here. It puts the entries in a random order, and the first ones win.'}
          </AppText>
          {outcome && <LongCode label="Seed" code={outcome.seed} />}
          {outcome && <Picks outcome={outcome} entryId={entryId} />}
        </Card>
      </Section>
    </>
  );
}

export function DrawScreen({ route, navigation }: ScreenProps<'Draw'>): ReactNode {
  const { drawId, entryId } = route.params;
  const copy = draws.useCopy({ params: { id: drawId } });
  const title = copy.data?.outcome === null ? 'How this will be drawn' : 'How this was drawn';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded copy={copy}>
        {(draw) => (
          <>
            <ScreenTitle title={draw.title} subtitle={draw.prize} />
            <Steps draw={draw} entryId={entryId} />
            {draw.outcome && (
              <Section label="Check it yourself">
                <AppText>
                  The record has the rule and every entry id: all that anyone needs to work out the winners
                  again.
                </AppText>
                <Button
                  kind="secondary"
                  icon="open-outline"
                  label="Open the record"
                  onPress={() => openBrowserAsync(onServer(drawRecordPath(drawId)))}
                />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
