import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button's role, a thumb's size, and a visible press. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
