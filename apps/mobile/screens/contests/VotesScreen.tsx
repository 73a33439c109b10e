import { showClockOrDay } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, FailureNotice, Loaded, Screen, Section } from '../../components';
import { ChoiceList } from '../../components/contests/ChoiceList';
import { ForChosenEvent } from '../../components/contests/ForChosenEvent';
import { PollResults } from '../../components/contests/PollResults';
import { SubmitButton, useSubmission } from '../../components/contests/SubmitButton';
import { useServerNow } from '../../hooks/useServerNow';
import { useDraftChoice } from '../../stores/contests/drafts';
import { eventPolls, ownVotes, submitVote } from '../../stores/contests/polls';

const LIVE_EVERY_MS = 5000;

const EMPTY = {
  icon: 'stats-chart-outline',
  title: 'No vote just now',
  message: 'When the arena asks the crowd a question, it will appear here.',
} as const;

function EventVotes({ eventId }: { eventId: string }): ReactNode {
  const input = { params: { eventId } };
  const copy = eventPolls.useCopy(input, { everyMs: LIVE_EVERY_MS });
  const votes = ownVotes.useCopy(input);
  const now = useServerNow();
  const ownIndex = (id: string): number | undefined =>
    votes.data?.find(({ pollId }) => pollId === id)?.optionIndex;

  const current = copy.data?.current;
  const choice = useDraftChoice(current?.id ?? '', current?.options ?? null);
  const submission = useSubmission(async () => {
    if (current && choice) await submitVote(eventId, current.id, choice);
  });
  const canVote = current && ownIndex(current.id) === undefined;

  return (
    <Screen
      onRefresh={() => Promise.all([copy.refresh(), votes.refresh()])}
      footer={
        canVote && (
          <SubmitButton
            submission={submission}
            label="Vote"
            guestLabel="Sign in to vote"
            waitingFor={choice ? undefined : 'Choose an option'}
            note="One vote each. Results appear once you have voted."
          />
        )
      }
    >
      {!canVote && submission.failure?.kind === 'refused' && <FailureNotice failure={submission.failure} />}
      <Loaded copy={copy} empty={EMPTY} isEmpty={({ closed }) => !current && closed.length === 0}>
        {({ closed }) => (
          <>
            {current && (
              <Section
                label={canVote ? 'Have your say' : 'Live results'}
                action={<AppText variant="small">Closes {showClockOrDay(current.closesAt, now)}</AppText>}
              >
                {canVote ? (
                  <ChoiceList {...current} />
                ) : (
                  <PollResults poll={current} ownIndex={ownIndex(current.id)} />
                )}
              </Section>
            )}
            {closed.length > 0 && (
              <Section label="Final results">
                {closed.map((poll) => (
                  <PollResults key={poll.id} poll={poll} ownIndex={ownIndex(poll.id)} />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export const VotesScreen = (): ReactNode => (
  <ForChosenEvent things="votes">{(eventId) => <EventVotes eventId={eventId} />}</ForChosenEvent>
);
