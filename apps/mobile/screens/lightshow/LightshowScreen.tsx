import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Button, Loaded, Screen, SignInPrompt } from '../../components';
import { ChooseEventPrompt } from '../../components/ChooseEventPrompt';
import { EventAccent } from '../../components/content/EventAccent';
import { FlashWarning } from '../../components/lightshow/FlashWarning';
import { LightChoices, type LightChoice } from '../../components/lightshow/LightChoices';
import { LightStage } from '../../components/lightshow/LightStage';
import { ShowCard } from '../../components/lightshow/ShowCard';
import { useChosenEventId } from '../../stores/choice';
import { followLightshow, lightshows } from '../../stores/lightshow';
import { useIsSignedIn } from '../../stores/session';

export function LightshowScreen(): ReactNode {
  const eventId = useChosenEventId();
  const signedIn = useIsSignedIn();
  if (eventId && signedIn)
    return (
      <EventAccent eventId={eventId}>
        <ShowEntrance key={eventId} eventId={eventId} />
      </EventAccent>
    );
  return (
    <Screen>
      {eventId ? (
        <SignInPrompt
          title="Sign in to join the lightshow"
          message="Your phone lights up in step with the whole arena."
        />
      ) : (
        <ChooseEventPrompt things="lightshow" />
      )}
    </Screen>
  );
}

/** Nothing flashes until the fan has passed the warning, which they do afresh on each visit. */
function ShowEntrance({ eventId }: { eventId: string }): ReactNode {
  const copy = lightshows.useCopy({ params: { eventId } });
  const [choice, setChoice] = useState<LightChoice>({ brighten: true, torch: false });
  const [joined, setJoined] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const stopFollowing = followLightshow(eventId);
      return () => {
        stopFollowing();
        setJoined(false);
      };
    }, [eventId]),
  );

  const canJoin = Boolean(copy.data?.cues.length);
  return (
    <Screen
      onRefresh={copy.refresh}
      footer={canJoin && <Button label="Join the lightshow" onPress={() => setJoined(true)} />}
    >
      <Loaded
        copy={copy}
        isEmpty={() => !canJoin}
        empty={{
          icon: 'flashlight-outline',
          title: 'No lightshow yet',
          message: 'If the arena plans one for this event, you can join it here.',
        }}
      >
        {(show) => (
          <>
            <FlashWarning />
            <ShowCard show={show} />
            <LightChoices choice={choice} onChange={setChoice} />
          </>
        )}
      </Loaded>
      {joined && copy.data && (
        <LightStage show={copy.data} choice={choice} onLeave={() => setJoined(false)} />
      )}
    </Screen>
  );
}
