import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../components';
import { EventAccent } from '../../components/content/EventAccent';
import { ChooseEventPrompt } from '../../components/ChooseEventPrompt';
import { DraftReview } from '../../components/photos/DraftReview';
import { Viewfinder } from '../../components/photos/Viewfinder';
import type { ScreenProps } from '../../navigation/types';
import { useChosenEvent, useChosenEventId } from '../../stores/choice';
import { usePhotoDraft } from '../../stores/photo-draft';

function Capture(): ReactNode {
  const [eventId, copy] = [useChosenEventId(), useChosenEvent()];
  if (copy.data) return <Viewfinder event={copy.data} />;
  return (
    <Screen>
      {eventId ? <Loaded copy={copy}>{() => null}</Loaded> : <ChooseEventPrompt things="wall" />}
    </Screen>
  );
}

/** The camera, and then the photo to confirm. A draft that was left is where it picks up. */
export function SelfieScreen({ navigation }: ScreenProps<'Selfie'>): ReactNode {
  const [draft, eventId] = [usePhotoDraft(), useChosenEventId()];
  // Drawing the viewfinder is what holds the camera open.
  const inView = useIsFocused();
  // A slow upload can finish after the fan has gone elsewhere, and must not pull them back.
  const showPosted = (): void => {
    if (navigation.isFocused()) navigation.popTo('PhotoWall', { show: 'yours' });
  };
  return (
    <EventAccent eventId={draft?.eventId ?? eventId ?? undefined}>
      {draft ? <DraftReview draft={draft} onPosted={showPosted} /> : inView && <Capture />}
    </EventAccent>
  );
}
