import { showPounds, sumOf, type Quote } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '../../theme';
import { counted } from '../../utils/wording';
import { AppText, Touchable } from '..';

export function BasketBar({ quote }: { quote: Quote }): ReactNode {
  const navigation = useNavigation();
  const count = sumOf(quote.lines, (line) => line.qty);
  const total = showPounds(quote.subtotalPence);
  return (
    <Touchable
      aria-label={`View basket, ${counted(count, 'item')}, ${total}`}
      onPress={() => navigation.navigate('Basket')}
      style={styles.bar}
    >
      <View style={styles.count}>
        <AppText variant="strong" ink="accent" centred>
          {count}
        </AppText>
      </View>
      <AppText variant="heading" ink="ground" style={styles.label}>
        View basket
      </AppText>
      <AppText variant="heading" ink="ground">
        {total}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingLeft: 12,
    paddingRight: gap.base,
    borderRadius: corner.control,
    backgroundColor: palette.accent,
  },
  count: { minWidth: 28, padding: gap.hair, borderRadius: corner.pill, backgroundColor: palette.ground },
  label: { flex: 1 },
});
