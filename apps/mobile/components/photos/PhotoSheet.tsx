import {
  REPORT_REASONS,
  reportReasonSchema,
  showDayAndClock,
  type Photo,
  type PhotoState,
  type ReportReason,
} from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Button, ChoiceRow, Column, ConfirmDialog, FailureNotice, Row, Sheet } from '..';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { blockPosterOf, deleteOwnPhoto, reportToStaff } from '../../stores/photos';
import { signIn, useIsSignedIn } from '../../stores/session';
import { fitWithin } from './Framed';
import { PostedPhoto } from './PostedPhoto';

export type Removal = 'deleted' | 'reported' | 'blocked';

const OWN_WORDS: Record<PhotoState, string> = {
  pending: 'Waiting for approval. Until then, only you and arena staff can see it.',
  approved: 'It is on the wall, for anyone to see.',
  rejected: 'It was not accepted, so it is no longer shown. It will be deleted within a week.',
};

const QUESTIONS = {
  deleted: {
    title: 'Delete this photo?',
    message: 'It is removed from the arena’s wall and server for good.',
    confirmLabel: 'Delete',
  },
  blocked: {
    title: 'Block this person?',
    message: 'You will not see any of their photos. They are not told, and you can unblock them later.',
    confirmLabel: 'Block',
  },
};

function ReasonChoice({
  value,
  onChange,
}: {
  value?: ReportReason;
  onChange: (reason: ReportReason) => void;
}): ReactNode {
  return (
    <Column role="radiogroup" aria-label="What is wrong with it?">
      <AppText ink="meta">Staff will look at it again. The person who posted it is not told.</AppText>
      {reportReasonSchema.options.map((reason) => (
        <ChoiceRow
          key={reason}
          role="radio"
          label={REPORT_REASONS[reason]}
          chosen={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </Column>
  );
}

interface Props {
  photo: Photo;
  onClose: () => void;
  onRemoved: (how: Removal) => void;
}

/** One photo, whole. Its owner can delete it, and anyone else can report it or block its owner. */
export function PhotoSheet({ photo, onClose, onRemoved }: Props): ReactNode {
  const [asking, setAsking] = useState<Removal>();
  const [reason, setReason] = useState<ReportReason>();
  const signedIn = useIsSignedIn();
  const size = fitWithin(photo, { width: useContentWidth(), height: useWindowDimensions().height * 0.56 });
  const remove = useAction((how: Removal, act: () => Promise<void>) => act().then(() => onRemoved(how)));
  const ask = useAction(async (how: Removal) => {
    remove.clearFailure();
    if (signedIn || (await signIn())) setAsking(how);
  });

  if (asking === 'reported') {
    const send = (): unknown => reason && remove.run(asking, () => reportToStaff(photo, reason));
    const footer = (
      <>
        <FailureNotice failure={remove.failure} />
        <Button label="Send report" disabled={!reason} busy={remove.busy} onPress={send} />
      </>
    );
    return (
      <Sheet title="Report this photo" onClose={onClose} footer={footer}>
        <ReasonChoice value={reason} onChange={setReason} />
      </Sheet>
    );
  }

  const actions = photo.own ? (
    <Button kind="danger" icon="trash-outline" label="Delete photo" onPress={() => ask.run('deleted')} />
  ) : (
    <Row>
      <Button
        kind="secondary"
        icon="flag-outline"
        label="Report"
        style={styles.half}
        onPress={() => ask.run('reported')}
      />
      <Button
        kind="secondary"
        icon="ban-outline"
        label="Block"
        style={styles.half}
        onPress={() => ask.run('blocked')}
      />
    </Row>
  );
  return (
    <Sheet
      title={showDayAndClock(photo.createdAt)}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={ask.failure} />
          {actions}
        </>
      }
    >
      <PostedPhoto photo={photo} size={size} whole />
      {photo.own && <AppText>{OWN_WORDS[photo.state]}</AppText>}
      {asking && (
        <ConfirmDialog
          {...QUESTIONS[asking]}
          busy={remove.busy}
          failure={remove.failure}
          onConfirm={() => remove.run(asking, () => (photo.own ? deleteOwnPhoto : blockPosterOf)(photo))}
          onKeep={() => setAsking(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
