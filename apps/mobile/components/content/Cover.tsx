import type { ExclusiveCard, ExclusiveKind } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Picture, type IconName } from '..';
import { corner, SCRIM, tint, useAccent } from '../../theme';

const KIND_ICONS: Record<ExclusiveKind, IconName> = {
  video: 'play',
  article: 'document-text-outline',
  image: 'image-outline',
};

interface Props {
  item: ExclusiveCard;
  locked: boolean;
  width: number;
  style: StyleProp<ViewStyle>;
}

/** An item's cover, dimmed behind a padlock until its release. */
export function Cover({ item, locked, width, style }: Props): ReactNode {
  const backgroundColor = tint(useAccent());
  const markSize = width > 200 ? 60 : 36;
  const mark = locked ? 'lock-closed' : item.kind === 'video' && item.coverUrl && 'play';
  return (
    <View style={[styles.frame, style]}>
      <Picture
        address={item.coverUrl}
        width={width}
        fallback={!mark && <Icon name={KIND_ICONS[item.kind]} size={28} ink="accent" />}
        style={[StyleSheet.absoluteFill, { backgroundColor }, locked && styles.dimmed]}
      />
      {mark && (
        <View style={[styles.mark, { width: markSize, height: markSize }]}>
          <Icon name={mark} size={markSize / 2} ink="headline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  dimmed: { opacity: 0.55 },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, backgroundColor: SCRIM },
});
