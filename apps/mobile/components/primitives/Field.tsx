import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, gap, palette, TOUCH_TARGET, typeScale, useAccent } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';

interface Props extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  icon?: IconName;
  /** A button inside the box, at the right. */
  end?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, end, hint, error, style, ...input }: Props): ReactNode {
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? palette.bad : focused ? accent : palette.fieldOutline;
  return (
    <Column space="hair">
      {!hideLabel && (
        <AppText variant="strong" ink="body">
          {label}
        </AppText>
      )}
      <View style={[styles.box, { borderColor }]}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.meta}
          selectionColor={accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {end}
      </View>
      {error ? (
        <AppText role="alert" ink="bad">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="small">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: gap.tight,
    paddingRight: gap.tight,
    fontSize: typeScale.heading.fontSize,
    color: palette.headline,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
