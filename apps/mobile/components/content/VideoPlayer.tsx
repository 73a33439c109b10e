import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, NothingHere, Picture, Touchable } from '..';
import { onServer } from '../../config/settings';
import { useContentWidth } from '../../hooks/useContentWidth';
import { corner, palette, useAccent } from '../../theme';

interface Props {
  address: string;
  poster: string | null;
  title: string;
}

/** None of the video is fetched until the poster is tapped, because signal in the arena is scarce. */
export function VideoPlayer({ address, poster, title }: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const width = useContentWidth();
  const accent = useAccent();
  const play = (): void => setAttempt(attempt + 1);
  if (attempt > 0) return <Playing key={attempt} address={address} onRetry={play} />;
  return (
    <Touchable aria-label={`Play ${title}`} onPress={play} style={styles.frame}>
      <Picture address={poster} width={width} style={StyleSheet.absoluteFill} />
      <View style={[styles.play, { backgroundColor: accent }]}>
        <Icon name="play" size={30} ink="ground" />
      </View>
    </Touchable>
  );
}

function Playing({ address, onRetry }: { address: string; onRetry: () => void }): ReactNode {
  const player = useVideoPlayer(onServer(address));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const inView = useIsFocused();
  const started = useRef(false);
  // Only once: a video is ready again after every seek, and may have been paused.
  useEffect(() => {
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  }, [player, status]);
  useEffect(() => {
    if (!inView) player.pause();
  }, [inView, player]);

  if (status === 'error') {
    return (
      <NothingHere
        icon="videocam-off-outline"
        title="This video did not play"
        message="Videos need signal. Check yours, then try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: palette.inset,
  },
  play: {
    width: 64,
    height: 64,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
