import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import type { Failure } from '../../stores/frame/failure';
import { gap, SCRIM } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './layout';
import { FailureNotice } from './Notice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  keepLabel?: string;
  busy?: boolean;
  failure?: Failure;
  onConfirm: () => unknown;
  onKeep: () => void;
}

/** Confirms a loss. Open for as long as it is rendered: `{asking && <ConfirmDialog ... />}`. */
export function ConfirmDialog({ title, message, keepLabel = 'Go back', ...props }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={props.onKeep}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Column>
            <AppText variant="figure" role="heading">
              {title}
            </AppText>
            <AppText>{message}</AppText>
          </Column>
          <FailureNotice failure={props.failure} />
          <Column>
            <Button kind="danger" label={props.confirmLabel} busy={props.busy} onPress={props.onConfirm} />
            <Button kind="secondary" label={keepLabel} onPress={props.onKeep} />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gap.section },
  dialog: { width: '100%', maxWidth: 400, padding: gap.section, gap: gap.base },
});
