import { entryWindow, midSentence, showEntryWindow, type ContestKind, type HomeBanner } from '@arena/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row, type IconName } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { openLink } from '../../navigation/actions';
import { corner, gap, palette, tint, useAccent } from '../../theme';
import { CONTESTS, contestLink } from '../../utils/contests';

const ICONS: Record<ContestKind, IconName> = { quiz: 'flash', question: 'help', ticket_giveaway: 'ticket' };

function Banner({ banner, now }: { banner: HomeBanner; now: number }): ReactNode {
  const accent = useAccent();
  const window = entryWindow(banner, now);
  const status = `${CONTESTS[banner.kind].name} · ${showEntryWindow(banner, now)}`;
  const pitch =
    window === 'closed'
      ? 'See the results'
      : banner.prize
        ? `Win ${midSentence(banner.prize)}`
        : 'Play for the leaderboard';
  return (
    <Card
      flush
      aria-label={`${banner.title}. ${pitch}. ${status}`}
      onPress={() => openLink(contestLink(banner.kind, banner.id))}
    >
      <LinearGradient
        colors={[window === 'open' ? `${accent}4D` : tint(accent), palette.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.content}>
        <View style={[styles.emblem, { backgroundColor: accent }]}>
          <Icon name={ICONS[banner.kind]} size={26} ink="ground" />
        </View>
        <Column grow space="hair">
          <AppText variant="small" ink="headline">
            {status}
          </AppText>
          <AppText variant="figure">{banner.title}</AppText>
          <AppText variant="strong">{pitch}</AppText>
        </Column>
        <Icon name="chevron-forward" size={18} ink="headline" />
      </Row>
    </Card>
  );
}

interface Props {
  banners: HomeBanner[];
  /** For a preview of another time. */
  nowMs?: number;
}

/** Draws nothing when there is nothing to enter. */
export function PrizeBanners({ banners, nowMs }: Props): ReactNode {
  const serverNow = useServerNow();
  if (banners.length === 0) return null;
  return (
    <Column>
      {banners.map((banner) => (
        <Banner key={banner.id} banner={banner} now={nowMs ?? serverNow} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: gap.base, gap: 12 },
  emblem: {
    width: 48,
    height: 48,
    borderRadius: corner.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
