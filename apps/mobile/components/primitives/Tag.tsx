import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, tint, useInk, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Put it in a `Row`, so that it is only as wide as its words. */
export function Tag({
  label,
  tone = 'meta',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: tint(useInk(tone)) }]}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <AppText variant="small" ink={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.hair,
    maxWidth: '100%',
    paddingHorizontal: gap.tight,
    paddingVertical: 2,
    borderRadius: corner.tag,
  },
  label: { fontWeight: '600', flexShrink: 1 },
});
