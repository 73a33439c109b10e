import {
  COMPETITION_KINDS,
  midSentence,
  showEntryWindow,
  type CompetitionCard,
  type CompetitionKind,
  type ListedEntry,
} from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, ListRow, Row, Tag, type IconName } from '..';

const ICONS: Record<CompetitionKind, IconName> = {
  question: 'help-circle-outline',
  ticket_giveaway: 'ticket-outline',
};

interface Props {
  competition: CompetitionCard;
  entered: boolean;
  now: number;
}

export function CompetitionRow({ competition, entered, now }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { id: competitionId, kind, title, prize } = competition;
  return (
    <ListRow icon={ICONS[kind]} title={title} onPress={() => navigate('Competition', { competitionId })}>
      <AppText>Win {midSentence(prize)}</AppText>
      <Row wrap>
        <AppText variant="small">
          {COMPETITION_KINDS[kind]} · {showEntryWindow(competition, now)}
        </AppText>
        {entered && <Tag label="Entered" tone="good" icon="checkmark" />}
      </Row>
    </ListRow>
  );
}

function Outcome({ won, drawn }: ListedEntry): ReactNode {
  if (won) return <Tag label="You won" tone="good" icon="trophy" />;
  return drawn ? <Tag label="Not this time" /> : <Tag label="Draw to come" tone="waiting" />;
}

export function EntryRow({ entry }: { entry: ListedEntry }): ReactNode {
  const { navigate } = useNavigation();
  const { competitionId, kind, title, eventTitle } = entry;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={title}
      detail={eventTitle}
      onPress={() => navigate('Competition', { competitionId })}
    >
      <Row>
        <Outcome {...entry} />
      </Row>
    </ListRow>
  );
}
