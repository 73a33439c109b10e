import { entryWindow, type CompetitionCard } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, ListRow, Loaded, Screen, Section } from '../../components';
import { CompetitionRow, EntryRow } from '../../components/contests/CompetitionRows';
import { ForChosenEvent } from '../../components/contests/ForChosenEvent';
import { SignedInOnly } from '../../components/prizes/SignedInOnly';
import { useServerNow } from '../../hooks/useServerNow';
import { competitionLists, ownEntries } from '../../stores/contests/competitions';
import { useEventCopy } from '../../stores/events';

const EMPTY = {
  icon: 'gift-outline',
  title: 'Nothing to enter just now',
  message:
    'Competitions run at selected events, and ticket giveaways at home games. Look again on the night.',
} as const;

function EventCompetitions({ eventId }: { eventId: string }): ReactNode {
  const input = { params: { eventId } };
  const copy = competitionLists.useCopy(input);
  const entries = ownEntries.useCopy({});
  const event = useEventCopy(eventId).data;
  const now = useServerNow();
  const { navigate } = useNavigation();
  const active = copy.data?.filter((competition) => entryWindow(competition, now) !== 'closed') ?? [];
  const isEntered = ({ id }: CompetitionCard): boolean =>
    entries.data?.some(({ competitionId }) => competitionId === id) ?? false;
  return (
    <Screen onRefresh={() => Promise.all([copy.refresh(), entries.refresh()])}>
      <Section label={event?.title ?? 'At your event'}>
        <Loaded copy={copy} empty={EMPTY} isEmpty={() => active.length === 0}>
          {() =>
            active.map((card) => (
              <CompetitionRow key={card.id} competition={card} entered={isEntered(card)} now={now} />
            ))
          }
        </Loaded>
      </Section>
      <Section label="Your entries">
        <SignedInOnly toSee="your entries and wins">
          <Loaded quiet copy={entries}>
            {(all) =>
              all.length === 0 ? (
                <AppText ink="meta">You have not entered anything yet. Entry is always free.</AppText>
              ) : (
                all.map((entry) => <EntryRow key={entry.id} entry={entry} />)
              )
            }
          </Loaded>
          <ListRow icon="trophy-outline" title="Your wins" onPress={() => navigate('Wins')} />
        </SignedInOnly>
      </Section>
    </Screen>
  );
}

export const CompetitionsScreen = (): ReactNode => (
  <ForChosenEvent things="competitions">
    {(eventId) => <EventCompetitions eventId={eventId} />}
  </ForChosenEvent>
);
