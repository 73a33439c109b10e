import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, gap, palette, tint, TOUCH_TARGET, useAccent, useInk, type Ink } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { primary: 'ground', secondary: 'headline', quiet: 'accent', danger: 'bad' } as const;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  /** For a button inside a row or a card. */
  compact?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, kind = 'primary', icon, busy = false, compact, disabled, style, ...rest } = props;
  const fills = {
    primary: useAccent(),
    secondary: palette.chip,
    quiet: undefined,
    danger: tint(palette.bad),
  };
  const ink = disabled ? 'meta' : INKS[kind];
  const backgroundColor = disabled && kind !== 'quiet' ? palette.chip : fills[kind];
  const spinnerColour = useInk(ink);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} ink={ink} />}
        <AppText variant={compact ? 'strong' : 'heading'} ink={ink} centred style={styles.label}>
          {label}
        </AppText>
      </View>
      {busy && <ActivityIndicator aria-hidden color={spinnerColour} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  ink?: Ink;
}

export function IconButton({ icon, label, ink = 'headline', style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.icon, rest.disabled && styles.dimmed, style]}>
      <Icon name={icon} size={22} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: gap.base,
    paddingVertical: gap.tight,
    borderRadius: corner.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: gap.tight },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  dimmed: { opacity: 0.35 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
