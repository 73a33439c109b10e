import { PHOTO_TERMS } from '@arena/shared';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Button, ChoiceRow, Column, ConfirmDialog, FailureNotice, Row, Screen, Section } from '..';
import { draftFileUri } from '../../device/draft-file';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import {
  changePhotoDraft,
  discardPhotoDraft,
  postPhotoDraft,
  type PhotoDraft,
} from '../../stores/photo-draft';
import { signIn, useIsSignedIn } from '../../stores/session';
import { FrameChoice } from './FrameChoice';
import { fitWithin, Framed } from './Framed';

export function DraftReview({ draft, onPosted }: { draft: PhotoDraft; onPosted: () => void }): ReactNode {
  const signedIn = useIsSignedIn();
  const [discarding, setDiscarding] = useState(false);
  const size = fitWithin(draft, { width: useContentWidth(), height: useWindowDimensions().height * 0.4 });
  const post = useAction(async () => {
    if (signedIn || (await signIn())) await postPhotoDraft(draft, onPosted);
  });

  const footer = (
    <>
      <FailureNotice failure={post.failure} />
      <ChoiceRow
        role="checkbox"
        label="I agree to the Photo Wall terms"
        chosen={draft.agreed}
        onPress={() => changePhotoDraft({ agreed: !draft.agreed })}
      />
      <Row>
        <Button kind="secondary" label="Retake" disabled={post.busy} onPress={() => setDiscarding(true)} />
        <Button
          label={signedIn ? 'Post photo' : 'Sign in and post'}
          disabled={!draft.agreed}
          busy={post.busy}
          onPress={post.run}
          style={styles.wide}
        />
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column space="base">
        <Framed look={draft} size={size}>
          <Image
            source={{ uri: draftFileUri(draft.file) }}
            accessibilityLabel="Your photo"
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Framed>
        <FrameChoice
          eventType={draft.eventType}
          value={draft.frameId}
          onChange={(frameId) => changePhotoDraft({ frameId })}
        />
      </Column>
      <Section label="Photo Wall terms">
        {PHOTO_TERMS.map((term) => (
          <AppText key={term}>{term}</AppText>
        ))}
      </Section>
      {discarding && (
        <ConfirmDialog
          title="Discard this photo?"
          message="You can then take or choose another."
          confirmLabel="Discard"
          onConfirm={discardPhotoDraft}
          onKeep={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
