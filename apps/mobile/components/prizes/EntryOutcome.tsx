import { midSentence, showClockOrDay, showWinnersCount, type Draw, type EntryStanding } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, type IconName } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import type { Tone } from '../../theme';
import { ConfirmToWin } from './ConfirmToWin';
import { WinTicket } from './WinTicket';

interface Props {
  draw: Draw;
  entry: EntryStanding;
  /** Why an entry that did not qualify fell short. */
  shortfall: string;
  /** Whether the entry qualifies is kept secret until the draw. */
  sealed?: boolean;
}

/** Whether someone is in a draw, and afterwards how it went. */
export function EntryOutcome({ draw, entry, shortfall, sealed }: Props): ReactNode {
  const now = useServerNow();
  if (entry.state === 'won') return entry.win && <WinTicket win={entry.win} />;
  if (entry.state === 'unconfirmed' && !draw.outcome) return <ConfirmToWin />;
  const promise = `${showWinnersCount(draw.winnersCount)} will get ${midSentence(draw.prize)}. The draw is at ${showClockOrDay(draw.drawsAt, now)}, and we will tell you if you win.`;
  const outcomes: Record<typeof entry.state, [IconName, Tone, string, string]> = {
    entered: [
      'ticket-outline',
      'good',
      sealed ? "If you're right, you're in the draw" : "You're in the draw",
      promise,
    ],
    not_drawn: ['shuffle', 'meta', 'Not this time', 'You were in the draw, but your entry was not picked.'],
    not_qualified: ['remove-circle-outline', 'meta', 'Not in the draw', shortfall],
    staff: ['id-card-outline', 'staff', 'Not in the draw', 'Staff accounts cannot win.'],
    unconfirmed: ['mail-outline', 'meta', 'Not in the draw', 'Your email address was not confirmed in time.'],
  };
  const [icon, stripe, title, detail] = outcomes[entry.state];
  return <ListRow icon={icon} stripe={stripe} title={title} detail={detail} />;
}

export function DrawLink({
  drawId,
  entryId,
  drawn,
}: {
  drawId: string;
  entryId?: string;
  drawn: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={drawn ? 'How this was drawn' : 'How this will be drawn'}
      onPress={() => navigation.navigate('Draw', { drawId, entryId })}
    />
  );
}
