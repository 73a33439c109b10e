import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, gap, palette } from '../../theme';

export const useIsInTabs = (): boolean => use(BottomTabBarHeightContext) !== undefined;

/** The room that the home bar needs. A tab bar has already left it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? 0 : bottom;
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.hairline },
  content: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: gap.tight,
    paddingHorizontal: gap.base,
    paddingVertical: 12,
  },
});
