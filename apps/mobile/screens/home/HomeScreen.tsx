import { MINUTE_MS, readableAccent } from '@arena/shared';
import type { ReactNode } from 'react';
import { Button, Loaded, NothingHere, Screen, StaleNotice } from '../../components';
import { NoSuchEvent } from '../../components/events/EventNotices';
import { HomeContent } from '../../components/home/HomeContent';
import { LiveTickets } from '../../components/orders/LiveTickets';
import { PastOrderLinks } from '../../components/orders/PastOrderLinks';
import { SameAgain } from '../../components/orders/SameAgain';
import type { TabProps } from '../../navigation/types';
import { useChosenEventId } from '../../stores/choice';
import { homes, isWithdrawn } from '../../stores/events';
import { AccentContext } from '../../theme';

function ChosenHome({ eventId, onChoose }: { eventId: string; onChoose: () => void }): ReactNode {
  const copy = homes.useCopy({ params: { eventId } }, { everyMs: MINUTE_MS });
  const tickets = <LiveTickets eventId={eventId} />;
  if (isWithdrawn(copy))
    return (
      <Screen title="Home">
        <NoSuchEvent />
      </Screen>
    );
  if (!copy.data)
    return (
      <Screen title="Home" action={<Button kind="quiet" compact label="Change event" onPress={onChoose} />}>
        {tickets}
        <Loaded copy={copy}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <AccentContext value={readableAccent(copy.data.event.accent)}>
      <Screen onRefresh={copy.refresh}>
        <HomeContent
          home={copy.data}
          tickets={tickets}
          personal={(isOn) => (
            <>
              <StaleNotice copy={copy} />
              {isOn ? <SameAgain eventId={eventId} /> : <PastOrderLinks eventId={eventId} />}
            </>
          )}
        />
      </Screen>
    </AccentContext>
  );
}

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const eventId = useChosenEventId();
  const choose = (): void => navigation.navigate('Picker');
  // The key leaves nothing of the last event behind, not even how far it was scrolled.
  if (eventId) return <ChosenHome key={eventId} eventId={eventId} onChoose={choose} />;
  return (
    <Screen title="Home">
      <NothingHere
        icon="ticket-outline"
        title="Which night is yours?"
        message="Choose your event to order ahead, and to see its offers and exclusives."
        action={{ label: 'Choose an event', onPress: choose }}
      />
    </Screen>
  );
}
