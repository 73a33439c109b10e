import { readableAccent, type HomePreview } from '@arena/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Spinner } from '../../components';
import { HomeContent } from '../../components/home/HomeContent';
import { watchPreview } from '../../device/preview-feed';
import { AccentContext, gap } from '../../theme';

/** The real Home, drawn from what the console sends. */
export function HomePreviewScreen(): ReactNode {
  const [preview, setPreview] = useState<HomePreview>();
  useEffect(() => watchPreview(setPreview), []);
  return (
    <AccentContext value={readableAccent(preview?.home.event.accent ?? null)}>
      <Screen headerless>
        {preview ? (
          <View style={styles.sections}>
            <HomeContent {...preview} />
          </View>
        ) : (
          <Spinner />
        )}
      </Screen>
    </AccentContext>
  );
}

const styles = StyleSheet.create({ sections: { gap: gap.section } });
