import { FRAMES_FOR, type ArenaEvent } from '@arena/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, FailureNotice, IconButton, NothingHere, Row, Screen } from '..';
import { CAMERA_ADVICE, openCameraSettings } from '../../device/camera-settings';
import { pickFromGallery } from '../../device/pictures';
import { useSelfieCamera } from '../../device/selfie-camera';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { onWake } from '../../stores/frame/network';
import { startPhotoDraft } from '../../stores/photo-draft';
import { FrameChoice } from './FrameChoice';
import { fitWithin, Framed, PORTRAIT } from './Framed';

function CameraRefused({ askAgain }: { askAgain: () => unknown }): ReactNode {
  return (
    <NothingHere
      icon="videocam-off-outline"
      title="Camera access is off"
      message={`${CAMERA_ADVICE} Or post a photo from your gallery.`}
      action={
        openCameraSettings
          ? { label: 'Open Settings', onPress: openCameraSettings }
          : { label: 'Try again', onPress: askAgain }
      }
    />
  );
}

export function Viewfinder({ event }: { event: ArenaEvent }): ReactNode {
  const { state, view, snap, flip, askAgain, recheck } = useSelfieCamera();
  const [frameId, setFrameId] = useState(FRAMES_FOR[event.type][0]);
  const size = fitWithin(PORTRAIT, { width: useContentWidth(), height: useWindowDimensions().height * 0.55 });
  const take = useAction(async (source: () => Promise<string | undefined>) => {
    const uri = await source();
    if (uri) await startPhotoDraft(uri, event, frameId);
  });
  useEffect(() => onWake(() => void recheck()), [recheck]);

  const gallery = {
    label: 'Choose from gallery',
    icon: 'images-outline',
    onPress: () => take.run(pickFromGallery),
  } as const;
  if (state === 'refused' || state === 'broken') {
    return (
      <Screen footer={<Button {...gallery} busy={take.busy} />}>
        <FailureNotice failure={take.failure} />
        {state === 'refused' ? (
          <CameraRefused askAgain={askAgain} />
        ) : (
          <NothingHere
            icon="videocam-off-outline"
            title="The camera did not start"
            message="Another app may be using it. You can still post a photo from your gallery."
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      <FailureNotice failure={take.failure} />
      <Row>
        <IconButton {...gallery} />
        <Button
          label="Take photo"
          icon="camera"
          disabled={state !== 'ready'}
          busy={take.busy}
          onPress={() => take.run(snap)}
          style={styles.shutter}
        />
        <IconButton
          icon="camera-reverse-outline"
          label="Switch camera"
          disabled={state !== 'ready'}
          onPress={flip}
        />
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <Framed look={{ frameId, eventTitle: event.title, accent: event.accent }} size={size}>
        {view}
      </Framed>
      <FrameChoice eventType={event.type} value={frameId} onChange={setFrameId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ shutter: { flex: 1 } });
