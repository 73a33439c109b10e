import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openLink } from '../navigation/actions';
import { hideBanner, useBanner } from '../stores/messages';
import { COLUMN_WIDTH, corner, gap, palette } from '../theme';
import { AppText, Icon, IconButton, Touchable } from '.';

const SHOWN_MS = 7000;

/** Stands in for a notice on a phone that does not allow them. */
export function MessageBanner(): ReactNode {
  const message = useBanner((state) => state.message);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const open = (): void => {
    hideBanner();
    openLink(message.link);
  };
  return (
    <View role="alert" style={[styles.banner, { top: top + gap.tight }]}>
      <Icon name="notifications" ink="accent" />
      <Touchable onPress={open} style={styles.words}>
        <AppText variant="heading">{message.title}</AppText>
        <AppText>{message.body}</AppText>
      </Touchable>
      <IconButton icon="close" label="Dismiss" ink="meta" onPress={hideBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.base,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: corner.card,
    backgroundColor: palette.chip,
  },
  words: { flex: 1, padding: 12 },
});
