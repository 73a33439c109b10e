import { COMPETITION_KINDS, entryWindow, type Competition, type OwnEntry } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { Column, Loaded, Screen } from '../../components';
import { EventAccent } from '../../components/content/EventAccent';
import { ChoiceList } from '../../components/contests/ChoiceList';
import { EntryFooter, PrizeTicket, whyShut, YourEntry } from '../../components/contests/CompetitionParts';
import { ConfirmToWin } from '../../components/prizes/ConfirmToWin';
import { DrawTerms } from '../../components/prizes/DrawTerms';
import { DrawLink } from '../../components/prizes/EntryOutcome';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { competitions, ownEntry } from '../../stores/contests/competitions';
import { useWinsAnsweredAt } from '../../stores/prizes';

interface PartsProps {
  competition: Competition;
  entry: OwnEntry | null | undefined;
  now: number;
}

function Parts({ competition, entry, now }: PartsProps): ReactNode {
  const { id, question, options, draw } = competition;
  const canEnter = !entry && !whyShut(competition, now);
  return (
    <>
      {!entry?.won && <PrizeTicket competition={competition} now={now} />}
      {entry && <YourEntry competition={competition} entry={entry} />}
      {canEnter && question && options && <ChoiceList id={id} question={question} options={options} />}
      {canEnter && <ConfirmToWin />}
      <Column>
        <DrawTerms draw={draw} />
        <DrawLink drawId={id} entryId={entry?.standing.entryId} drawn={draw.outcome !== null} />
      </Column>
    </>
  );
}

export function CompetitionScreen({ route, navigation }: ScreenProps<'Competition'>): ReactNode {
  const input = { params: { id: route.params.competitionId } };
  const { refresh: refreshCompetition, ...copy } = competitions.useCopy(input);
  const { refresh: refreshEntry, data: own } = ownEntry.useCopy(input);
  const now = useServerNow(1000);
  const competition = copy.data;
  const closed = competition !== undefined && entryWindow(competition, now) === 'closed';

  const title = COMPETITION_KINDS[competition?.kind ?? 'question'];
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // The phone asks about wins just after the draw, which is when there is news.
  const winsAnsweredAt = useWinsAnsweredAt();
  const awaitsNews =
    closed && competition.state !== 'drawn' && winsAnsweredAt >= Date.parse(competition.draw.drawsAt);
  useEffect(() => {
    if (awaitsNews) void Promise.all([refreshCompetition(), refreshEntry()]);
  }, [awaitsNews, winsAnsweredAt, refreshCompetition, refreshEntry]);

  const entered = Boolean(own?.entry);
  return (
    <EventAccent eventId={competition?.eventId}>
      <Screen
        onRefresh={() => Promise.all([refreshCompetition(), refreshEntry()])}
        footer={
          competition &&
          !(entered && closed) && <EntryFooter competition={competition} now={now} entered={entered} />
        }
      >
        <Loaded copy={{ ...copy, refresh: refreshCompetition }}>
          {(loaded) => <Parts competition={loaded} entry={own?.entry} now={now} />}
        </Loaded>
      </Screen>
    </EventAccent>
  );
}
