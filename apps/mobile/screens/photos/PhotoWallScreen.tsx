import { readableAccent } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, ListRow, Notice, Screen, Segments, SignInPrompt } from '../../components';
import { ChooseEventPrompt } from '../../components/ChooseEventPrompt';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import type { Removal } from '../../components/photos/PhotoSheet';
import type { ScreenProps } from '../../navigation/types';
import { useChosenEvent, useChosenEventId } from '../../stores/choice';
import { usePhotoDraft } from '../../stores/photo-draft';
import { useOwnFeed, useWallFeed } from '../../stores/photos';
import { useIsSignedIn } from '../../stores/session';
import { AccentContext, gap } from '../../theme';

const VIEWS = [
  { value: 'wall', label: 'The wall' },
  { value: 'yours', label: 'Your photos' },
] as const;

const OUTCOMES: Record<Removal, string> = {
  deleted: 'Your photo has been deleted.',
  reported: 'Thank you. Staff will look at it, and you will not see it again.',
  blocked: 'Blocked. You can undo this from Your photos.',
};

interface GridProps {
  onRemoved: (how: Removal) => void;
}

function TheWall({ eventId, onRemoved }: GridProps & { eventId: string }): ReactNode {
  return (
    <PhotoGrid
      feed={useWallFeed(eventId)}
      onRemoved={onRemoved}
      empty={{
        icon: 'images-outline',
        title: 'No photos yet',
        message: 'Be the first. Photos appear here once staff have approved them.',
      }}
    />
  );
}

function YourPhotos({ onRemoved }: GridProps): ReactNode {
  const navigation = useNavigation();
  return (
    <PhotoGrid
      feed={useOwnFeed()}
      tagged
      onRemoved={onRemoved}
      after={
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('PhotoBlocks')}
        />
      }
      empty={{
        icon: 'camera-outline',
        title: 'You have not posted yet',
        message: 'Your photos from every event are kept here, and you can delete them at any time.',
      }}
    />
  );
}

export function PhotoWallScreen({ navigation, route }: ScreenProps<'PhotoWall'>): ReactNode {
  const view = route.params?.show === 'yours' ? 'yours' : 'wall';
  const [eventId, signedIn, draft] = [useChosenEventId(), useIsSignedIn(), usePhotoDraft()];
  const accent = readableAccent(useChosenEvent().data?.accent ?? null);
  const [outcome, setOutcome] = useState<Removal>();

  function show(chosen: typeof view): void {
    setOutcome(undefined);
    navigation.setParams({ show: chosen });
  }
  function openCamera(): void {
    setOutcome(undefined);
    navigation.navigate('Selfie');
  }

  const camera = (
    <Button
      icon="camera"
      label={draft ? 'Finish posting your photo' : 'Take a selfie'}
      onPress={openCamera}
    />
  );
  return (
    <AccentContext value={accent}>
      <Screen scroll={false} flush footer={eventId && camera}>
        <Column style={styles.top}>
          <Segments label="Photos to show" options={VIEWS} value={view} onChange={show} />
          {outcome && <Notice tone="good" text={OUTCOMES[outcome]} onDismiss={() => setOutcome(undefined)} />}
          {view === 'wall' && !eventId && <ChooseEventPrompt things="wall" />}
          {view === 'yours' && !signedIn && (
            <SignInPrompt title="Sign in to see your photos" message="They are kept with your account." />
          )}
        </Column>
        {view === 'wall' && eventId && <TheWall key={eventId} eventId={eventId} onRemoved={setOutcome} />}
        {view === 'yours' && signedIn && <YourPhotos onRemoved={setOutcome} />}
      </Screen>
    </AccentContext>
  );
}

const styles = StyleSheet.create({ top: { padding: gap.base, paddingBottom: gap.tight } });
