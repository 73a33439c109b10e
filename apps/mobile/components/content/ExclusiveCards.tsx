import { EXCLUSIVE_KIND_NAMES, isReleased, type ExclusiveCard } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row, Section, Tag } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { serverNow } from '../../stores/frame/clock';
import { useWasOpened } from '../../stores/exclusives';
import { Cover } from './Cover';
import { msToRelease, showRelease, showWait } from './release-words';

const COVER_WIDTH = 104;

interface Props {
  exclusives: ExclusiveCard[];
  /** For a preview of another time. */
  nowMs?: number;
}

/** Home's section of exclusive content, which is absent when there is none. */
export function ExclusiveCards({ exclusives, nowMs }: Props): ReactNode {
  if (exclusives.length === 0) return null;
  return (
    <Section label="Exclusive content">
      {exclusives.map((item) => (
        <ExclusiveRow key={item.id} item={item} nowMs={nowMs} />
      ))}
    </Section>
  );
}

function ExclusiveRow({ item, nowMs }: { item: ExclusiveCard; nowMs?: number }): ReactNode {
  const { navigate } = useNavigation();
  const [firstDrawnAt] = useState(serverNow);
  const ticking = useServerNow(isReleased(item, firstDrawnAt) ? 60_000 : 1000);
  const now = nowMs ?? ticking;
  const locked = !isReleased(item, now);
  const isNew = !useWasOpened(item.id) && !locked;
  const kind = EXCLUSIVE_KIND_NAMES[item.kind];
  return (
    <Card
      flush
      aria-label={[item.title, kind, locked && showRelease(item), isNew && 'New'].filter(Boolean).join(', ')}
      onPress={() => navigate('Exclusive', { contentId: item.id })}
      style={styles.card}
    >
      <Cover item={item} locked={locked} width={COVER_WIDTH * 1.5} style={styles.cover} />
      <Column grow space="hair" style={styles.words}>
        <Row wrap style={styles.facts}>
          <AppText variant="small">{kind}</AppText>
          {isNew && <Tag label="New" tone="accent" />}
          {locked && <Tag label={`Unlocks in ${showWait(msToRelease(item, now))}`} tone="waiting" />}
        </Row>
        <AppText variant="heading" numberOfLines={2}>
          {item.title}
        </AppText>
        {item.teaser ? (
          <AppText ink="meta" numberOfLines={2}>
            {item.teaser}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  cover: { width: COVER_WIDTH, minHeight: 88 },
  words: { justifyContent: 'center', padding: 12 },
  facts: { rowGap: 0, minHeight: 21 },
});
