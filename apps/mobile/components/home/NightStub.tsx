import { nextOrderBy, nightPhase, showOrderBy, type Home } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, Button, Column } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { openTab } from '../../navigation/actions';
import { Countdown } from '../events/Countdown';
import { MovedNotice } from '../events/EventNotices';

const Headline = ({ children }: { children: string }): ReactNode => (
  <AppText variant="heading" centred>
    {children}
  </AppText>
);

const Aside = ({ children }: { children: string }): ReactNode => (
  <AppText ink="meta" centred>
    {children}
  </AppText>
);

/** The part of Home's ticket that follows the night. */
export function NightStub({ home: { event, orderBy }, atMs }: { home: Home; atMs?: number }): ReactNode {
  const ticking = useServerNow(1000);
  const nowMs = atMs ?? ticking;
  const { navigate } = useNavigation();
  const deadline = nextOrderBy(orderBy, nowMs);
  const chooseAgain = <Button label="Choose your next event" onPress={() => navigate('Picker')} />;
  const order = (label: string): ReactNode => <Button label={label} onPress={() => openTab('Shop')} />;

  switch (nightPhase(event, nowMs)) {
    case 'before':
      return (
        <>
          <MovedNotice event={event} nowMs={nowMs} />
          <Column space="hair">
            <AppText variant="label" centred>
              Doors open in
            </AppText>
            <Countdown remainingMs={Date.parse(event.doorsAt) - nowMs} />
          </Column>
          {deadline ? order('Order ahead') : <Aside>Ordering ahead is not open for this event.</Aside>}
        </>
      );
    case 'during':
      return deadline ? (
        <>
          <Headline>{showOrderBy(deadline)}</Headline>
          {order('Order now')}
        </>
      ) : (
        <>
          <Headline>Enjoy the night</Headline>
          <Aside>No collection times are open for new orders.</Aside>
        </>
      );
    case 'after':
      return (
        <>
          <Headline>This event has ended</Headline>
          <Aside>Thanks for coming. Get home safely.</Aside>
          {chooseAgain}
        </>
      );
    case 'cancelled':
      return (
        <>
          <AppText variant="heading" ink="bad" centred>
            This event has been cancelled
          </AppText>
          <Aside>Uncollected app orders are refunded automatically. For tickets, ask the seller.</Aside>
          {chooseAgain}
        </>
      );
  }
}
