import { readableAccent, type HomePreview } from '@arena/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Spinner } from '../../components';
import { HomeContent } from '../../components/home/HomeContent';
import { watchPreview } from '../../device/preview-feed';
import { noteRoundTrip } from '../../stores/frame/clock';
import { AccentContext, gap } from '../../theme';

const HOLD_EVERY_MS = 100;

function setClockTo(atMs: number): void {
  const now = Date.now();
  noteRoundTrip({ sentAt: now, receivedAt: now, serverTime: atMs });
}

/** The real Home, drawn from what the console sends, with this page's clock held at the time that the editor chose. */
export function HomePreviewScreen(): ReactNode {
  const [preview, setPreview] = useState<HomePreview>();

  useEffect(
    () =>
      watchPreview((next) => {
        setClockTo(next.atMs);
        setPreview(next);
      }),
    [],
  );

  useEffect(() => {
    if (!preview) return;
    const timer = setInterval(() => setClockTo(preview.atMs), HOLD_EVERY_MS);
    return () => clearInterval(timer);
  }, [preview]);

  return (
    <AccentContext value={readableAccent(preview?.home.event.accent ?? null)}>
      <Screen headerless>
        {preview ? (
          // Its buttons lead to screens that know nothing of a draft.
          <View key={preview.atMs} pointerEvents="box-only" style={styles.sections}>
            <HomeContent home={preview.home} />
          </View>
        ) : (
          <Spinner />
        )}
      </Screen>
    </AccentContext>
  );
}

const styles = StyleSheet.create({ sections: { gap: gap.section } });
