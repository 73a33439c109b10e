import type { ReactNode } from 'react';
import { Column, ListRow, Loaded, Screen } from '../../components';
import { DrawLink } from '../../components/prizes/EntryOutcome';
import { SignedInOnly } from '../../components/prizes/SignedInOnly';
import { WinTicket } from '../../components/prizes/WinTicket';
import type { ScreenProps } from '../../navigation/types';
import { myWins } from '../../stores/prizes';
import { useProfile } from '../../stores/session';

const EMPTY = {
  icon: 'trophy-outline',
  title: 'No wins yet',
  message: 'Look on Home for a quiz or competition at your event. Entry is always free.',
} as const;

export function WinsScreen({ navigation }: ScreenProps<'Wins'>): ReactNode {
  const copy = myWins.useCopy({});
  const role = useProfile()?.role ?? 'visitor';
  return (
    <Screen onRefresh={copy.refresh}>
      <SignedInOnly toSee="your prizes">
        {role !== 'visitor' && (
          <ListRow
            stripe="staff"
            icon="gift-outline"
            title="Check a claim code"
            detail="For staff, when a winner comes for a prize."
            onPress={() => navigation.navigate('ClaimPrize')}
          />
        )}
        <Loaded copy={copy} empty={EMPTY} isEmpty={({ wins }) => wins.length === 0}>
          {({ wins }) =>
            wins.map((win) => (
              <Column key={win.entryId}>
                <WinTicket win={win} />
                <DrawLink drawId={win.drawId} entryId={win.entryId} drawn />
              </Column>
            ))
          }
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
