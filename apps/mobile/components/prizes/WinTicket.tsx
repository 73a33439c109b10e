import { showClaimCode, showDay, showDayAndClock, WIN_STATES, type Win } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Ticket } from '..';
import { openTab } from '../../navigation/actions';
import { CONTESTS } from '../../utils/contests';

function Stub({ win }: { win: Win }): ReactNode {
  if (win.state === 'credited') {
    return (
      <>
        <AppText centred>It was added to your credit, which comes off food and drink at checkout.</AppText>
        <Button icon="fast-food-outline" label="Order food and drink" onPress={() => openTab('Shop')} />
      </>
    );
  }
  if (win.state === 'redrawn')
    return <AppText centred>This prize went to another entry: {win.redrawReason}</AppText>;
  if (win.claimedAt) return <AppText centred>Claimed on {showDayAndClock(win.claimedAt)}.</AppText>;
  const code = win.claimCode ?? '';
  return (
    <>
      <AppText variant="label" centred>
        Claim code
      </AppText>
      <AppText variant="hero" centred selectable aria-label={[...code].join(' ')} style={styles.code}>
        {showClaimCode(code)}
      </AppText>
      <AppText centred>{win.howToClaim}</AppText>
    </>
  );
}

export function WinTicket({ win }: { win: Win }): ReactNode {
  const { label, tone } = WIN_STATES[win.state];
  return (
    <Ticket
      eyebrow={win.state === 'redrawn' ? label : `You won · ${label}`}
      eyebrowInk={tone}
      title={win.prize}
      facts={[
        { label: CONTESTS[win.kind].name, value: win.title },
        { label: showDay(win.wonAt), value: win.eventTitle },
      ]}
    >
      <Stub win={win} />
    </Ticket>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
