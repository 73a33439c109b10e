import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface Props {
  /** What is being counted: the buttons read "One more Lager" and "One fewer Lager". */
  name: string;
  value: number;
  /** With 0, the last step down reads "Remove Lager". */
  min?: number;
  max?: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, min = 0, max = Infinity, onChange }: Props): ReactNode {
  const removes = min === 0 && value === 1;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={removes ? 'trash-outline' : 'remove'}
        label={`${removes ? 'Remove' : 'One fewer'} ${name}`}
        ink="accent"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" centred aria-live="polite" style={styles.count}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={`One more ${name}`}
        ink="accent"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.chip,
  },
  count: { minWidth: 20, fontVariant: ['tabular-nums'] },
});
