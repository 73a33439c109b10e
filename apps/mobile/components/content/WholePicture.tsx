import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, pictureAddress, Touchable } from '..';
import { useContentWidth } from '../../hooks/useContentWidth';
import { corner, gap, palette, SCRIM } from '../../theme';
import { PictureViewer } from './PictureViewer';

/** A picture in its own proportions, kept on the phone once seen. Tapping it opens it to zoom. */
export function WholePicture({ address, label }: { address: string; label: string }): ReactNode {
  const shown = pictureAddress(address, useContentWidth());
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const [state, setState] = useState<'inline' | 'enlarged' | 'broken'>('inline');
  if (state === 'broken') {
    return (
      <Card onPress={() => setState('inline')} style={styles.broken}>
        <Icon name="image-outline" size={32} />
        <AppText ink="meta" centred>
          This picture did not load. Tap to try again.
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`Enlarge: ${label}`}
        onPress={() => setState('enlarged')}
        style={[styles.frame, { aspectRatio }]}
      >
        <Image
          source={{ uri: shown }}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          loading="eager"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setState('broken')}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.hint}>
          <Icon name="expand-outline" size={16} ink="headline" />
        </View>
      </Touchable>
      {state === 'enlarged' && (
        <PictureViewer
          address={address}
          seen={shown}
          {...{ aspectRatio, label }}
          onClose={() => setState('inline')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: corner.card, overflow: 'hidden', backgroundColor: palette.inset },
  hint: {
    position: 'absolute',
    right: gap.tight,
    bottom: gap.tight,
    padding: 6,
    borderRadius: corner.pill,
    backgroundColor: SCRIM,
  },
  broken: { alignItems: 'center', paddingVertical: gap.wide },
});
