import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText, Column } from '..';
import { corner, gap, palette } from '../../theme';

/** A hash, seed or id, to compare or copy. */
export function LongCode({ label, code }: { label: string; code: string }): ReactNode {
  return (
    <Column space="hair">
      <AppText variant="small">{label}</AppText>
      <AppText selectable ink="headline" style={styles.code}>
        {code}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: gap.tight,
    borderRadius: corner.control,
    backgroundColor: palette.inset,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
  },
});
