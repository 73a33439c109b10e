import { PIN_CATEGORIES, type PinCategory } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '..';
import { corner, palette } from '../../theme';

const ICONS: Record<Exclude<PinCategory, 'toilet'>, IconName> = {
  bar: 'beer',
  lane: 'bag-check',
  merch: 'shirt',
  atm: 'cash',
  first_aid: 'medkit',
  exit: 'exit',
};

export const PinMark = ({ category }: { category: PinCategory }): ReactNode => (
  <View style={[styles.mark, { backgroundColor: PIN_CATEGORIES[category].colour }]}>
    {category === 'toilet' ? (
      <AppText aria-hidden variant="small" ink="ground" allowFontScaling={false} style={styles.letters}>
        WC
      </AppText>
    ) : (
      <Icon name={ICONS[category]} size={17} ink="ground" />
    )}
  </View>
);

const styles = StyleSheet.create({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.ground,
  },
  letters: { fontWeight: '700' },
});
