import {
  EVENT_TYPE_WORDS,
  showClock,
  showDay,
  showEventKind,
  showNearness,
  type EventOutline,
} from '@arena/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Ticket } from '..';
import { COLUMN_WIDTH, gap, palette } from '../../theme';
import { EventArtwork } from './EventArtwork';

const OVERLAP = 56;

interface Props {
  event: EventOutline;
  nowMs: number;
  /** Less artwork, when what is below matters more. */
  compact?: boolean;
  /** Laid over the top of the artwork. It must bring its own ground, since the picture may be any colour. */
  overlay?: ReactNode;
  /** Lies over the artwork, ahead of the ticket. */
  lead?: ReactNode;
  /** The stub. */
  children?: ReactNode;
}

/** The first thing on a screen: artwork out to the edges, with the event's ticket lying over it. */
export function EventTicket({ event, nowMs, compact, overlay, lead, children }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  return (
    <Column>
      <View style={styles.backdrop}>
        <EventArtwork event={event} width={width} style={{ aspectRatio: compact ? 2 : 1.4 }} />
        <LinearGradient colors={[`${palette.ground}00`, palette.ground]} style={styles.fade} />
        <View style={styles.overlay}>{overlay}</View>
      </View>
      {lead}
      <Ticket
        eyebrow={`${showNearness(event, nowMs) ?? showEventKind(event)} · ${event.venueName}`}
        title={event.title}
        facts={[
          { label: showDay(event.startsAt, 'EEE'), value: showDay(event.startsAt, 'd MMM') },
          { label: 'Doors', value: showClock(event.doorsAt) },
          { label: EVENT_TYPE_WORDS[event.type].start, value: showClock(event.startsAt) },
        ]}
      >
        {children}
      </Ticket>
    </Column>
  );
}

const styles = StyleSheet.create({
  backdrop: { margin: -gap.base, marginBottom: -OVERLAP - gap.tight },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: OVERLAP * 1.6 },
  overlay: { position: 'absolute', top: gap.tight, right: gap.base },
});
