import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Failure } from '../../stores/frame/failure';
import { corner, gap, tint, useInk, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle-outline',
  waiting: 'warning-outline',
  bad: 'alert-circle-outline',
};

/** A tinted strip above the data, which stays on screen. */
export function Notice({ text, tone = 'info', icon, action, onDismiss }: Props): ReactNode {
  return (
    <View style={[styles.strip, { backgroundColor: tint(useInk(tone)) }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} size={18} ink={tone} />
      <AppText
        role={tone === 'bad' ? 'alert' : undefined}
        aria-live="polite"
        ink="headline"
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" ink={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" ink="meta" onPress={onDismiss} />}
    </View>
  );
}

/** Why an action failed. Draws nothing when it has not. */
export function FailureNotice({ failure }: { failure: Failure | undefined }): ReactNode {
  if (!failure) return null;
  return failure.kind === 'offline' ? (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      text={`${failure.message}. Try again when you have signal.`}
    />
  ) : (
    <Notice tone="bad" text={failure.message} />
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, borderRadius: corner.control },
  text: { flex: 1, paddingVertical: 10, paddingHorizontal: gap.tight },
  action: { justifyContent: 'center', paddingLeft: gap.hair, paddingRight: 12 },
});
