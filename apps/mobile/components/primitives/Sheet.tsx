import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, corner, gap, palette, SCRIM } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Row } from './layout';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered: `{open && <Sheet ... />}`. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <BottomTabBarHeightContext value={undefined}>
        <GestureHandlerRootView style={styles.scrim}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.column, { paddingTop: insets.top + gap.section }]}
          >
            <View style={styles.room}>
              <BottomSheet
                enablePanDownToClose
                onClose={onClose}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                backgroundComponent={null}
                handleComponent={Handle}
                style={styles.sheet}
              >
                <BottomSheetScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[
                    styles.content,
                    { paddingBottom: gap.base + (footer ? 0 : insets.bottom) },
                  ]}
                >
                  <Row style={styles.heading}>
                    <AppText variant="figure" role="heading" style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label="Close" onPress={onClose} />
                  </Row>
                  {children}
                </BottomSheetScrollView>
              </BottomSheet>
            </View>
            {footer ? <Footer>{footer}</Footer> : null}
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const Handle = (): ReactNode => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  handle: { alignItems: 'center', paddingTop: gap.tight, paddingBottom: gap.hair },
  grip: { width: 36, height: 4, borderRadius: corner.pill, backgroundColor: palette.fieldOutline },
  content: { paddingHorizontal: gap.base, gap: gap.base },
  heading: { marginRight: -gap.tight, marginBottom: -gap.tight },
  title: { flex: 1 },
});
