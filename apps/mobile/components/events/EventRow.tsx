import { readableAccent, showClock, showDay, showEventKind, type EventOutline } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Column, Row, Tag } from '..';
import { AccentContext, COLUMN_WIDTH, corner, gap } from '../../theme';
import { EventArtwork } from './EventArtwork';

const THUMBNAIL = 84;

interface Props {
  event: EventOutline;
  chosen?: boolean;
  /** Artwork across the whole card, for tonight's event. */
  featured?: boolean;
  onPress: () => void;
}

export function EventRow({ event, chosen, featured, onPress }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const cancelled = event.status === 'cancelled';
  return (
    <AccentContext value={readableAccent(event.accent)}>
      <Card flush onPress={onPress}>
        {featured && <EventArtwork event={event} width={width} style={styles.banner} />}
        <View style={[styles.content, featured && styles.roomy]}>
          {!featured && (
            // The picture is cropped to a square, so it is wider than the part that shows.
            <EventArtwork event={event} width={THUMBNAIL * 1.5} style={styles.thumbnail} />
          )}
          <Column grow space="hair">
            <AppText variant="strong" ink={cancelled ? 'meta' : 'accent'}>
              {showDay(event.startsAt)} · {showClock(event.startsAt)}
            </AppText>
            <AppText variant={featured ? 'figure' : 'heading'}>{event.title}</AppText>
            <Row wrap space="hair">
              <Tag label={showEventKind(event)} />
              {cancelled && <Tag label="Cancelled" tone="bad" />}
              {!cancelled && event.movedFrom && <Tag label="Moved" tone="waiting" />}
              {!cancelled && chosen && <Tag label="You’re going" tone="good" icon="checkmark" />}
            </Row>
          </Column>
        </View>
      </Card>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: gap.tight },
  roomy: { paddingHorizontal: gap.base, paddingVertical: 12 },
  banner: { aspectRatio: 2.4 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: corner.control },
});
