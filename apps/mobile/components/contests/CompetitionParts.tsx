import {
  entryWindow,
  showClockOrDay,
  showEntryWindow,
  showWinnersCount,
  type Competition,
  type OwnEntry,
} from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Column, FailureNotice, Notice, Ticket } from '..';
import { useContentWidth } from '../../hooks/useContentWidth';
import { submitEntry } from '../../stores/contests/competitions';
import { useDraftChoice } from '../../stores/contests/drafts';
import { useEventCopy } from '../../stores/events';
import { EventArtwork } from '../events/EventArtwork';
import { EntryOutcome } from '../prizes/EntryOutcome';
import { SubmitButton, useSubmission } from './SubmitButton';

interface Props {
  competition: Competition;
  now: number;
}

export function PrizeTicket({ competition, now }: Props): ReactNode {
  const { eventId, eventTitle, title, question, opensAt, closesAt, draw } = competition;
  const event = useEventCopy(eventId).data;
  const width = useContentWidth();
  const upcoming = entryWindow(competition, now) === 'upcoming';
  const fact = (label: string, time: typeof opensAt) => ({ label, value: showClockOrDay(time, now) });
  return (
    <Ticket
      // A question needs the room more than a picture does.
      top={event && !question && <EventArtwork event={event} width={width} style={styles.artwork} />}
      eyebrow={eventTitle}
      title={title}
      facts={
        upcoming
          ? [fact('Opens', opensAt), fact('Closes', closesAt)]
          : [fact('Closes', closesAt), fact('Draw', draw.drawsAt)]
      }
    >
      <AppText variant="label" centred>
        Prize · {showWinnersCount(draw.winnersCount)}
      </AppText>
      <AppText variant="figure" ink="accent" centred>
        {draw.prize}
      </AppText>
    </Ticket>
  );
}

export function YourEntry({ competition, entry }: { competition: Competition; entry: OwnEntry }): ReactNode {
  const { question, draw } = competition;
  const { answer, rightAnswer, standing } = entry;
  return (
    <Column>
      <EntryOutcome
        draw={draw}
        entry={standing}
        sealed={question !== null}
        shortfall="Your answer was not the right one."
      />
      {question && (
        <Card>
          <AppText variant="heading">{question}</AppText>
          <AppText>Your answer: {answer}</AppText>
          {rightAnswer && <AppText ink="good">Right answer: {rightAnswer}</AppText>}
        </Card>
      )}
    </Column>
  );
}

/** Why nobody can enter at the moment, if that is so. */
export function whyShut(competition: Competition, now: number): string | undefined {
  if (competition.cancelled) return 'This event was cancelled';
  const window = entryWindow(competition, now);
  if (window === 'closed') return 'Entries have closed';
  return window === 'upcoming' ? showEntryWindow(competition, now) : undefined;
}

export function EntryFooter({ competition, now, entered }: Props & { entered: boolean }): ReactNode {
  const { id, options } = competition;
  const answer = useDraftChoice(id, options);
  const submission = useSubmission(() => submitEntry(id, answer ?? null));
  const shut = whyShut(competition, now);
  if (entered) {
    if (submission.failure?.code === 'already_entered') return <FailureNotice failure={submission.failure} />;
    return (
      <Notice
        tone="good"
        text={submission.sent ? 'Your entry is in. Good luck!' : 'You have already entered.'}
      />
    );
  }
  if (shut) return <Button disabled label={shut} />;
  return (
    <SubmitButton
      submission={submission}
      label={options ? 'Submit answer' : 'Confirm entry'}
      guestLabel="Sign in to enter"
      waitingFor={options && !answer ? 'Choose an answer' : undefined}
      note="One free entry each. By entering, you accept the prize terms."
    />
  );
}

const styles = StyleSheet.create({ artwork: { aspectRatio: 2.4 } });
