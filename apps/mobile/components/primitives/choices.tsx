import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, gap, palette, tint, useAccent } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface OneOfProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to four choices that share the width. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>): ReactNode {
  const accent = useAccent();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && { backgroundColor: accent }]}
        >
          <AppText variant="strong" ink={option.value === value ? 'ground' : 'body'} centred>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

interface PillProps extends TouchableProps {
  label: string;
  chosen: boolean;
  icon?: IconName;
}

/** A checkbox unless given another role. */
export function Pill({ label, chosen, icon, role = 'checkbox', ...rest }: PillProps): ReactNode {
  const accent = useAccent();
  const ink = chosen ? 'ground' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      {...rest}
      style={styles.reach}
    >
      <View style={[styles.pill, chosen && { backgroundColor: accent }]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <AppText variant="strong" ink={ink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Any number of choices, in a row that scrolls to the screen's edges. */
export function FilterPills<Value extends string>(props: OneOfProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.pills}>
        {props.options.map(({ value, label }) => (
          <Pill
            key={value}
            role="radio"
            label={label}
            chosen={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  chosen: boolean;
  disabled?: boolean;
  end?: ReactNode;
  onPress: () => void;
}

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

/** A full-width radio button or checkbox. */
export function ChoiceRow({ label, detail, chosen, end, ...rest }: ChoiceRowProps): ReactNode {
  const accent = useAccent();
  return (
    <Touchable
      {...rest}
      aria-checked={chosen}
      style={[styles.choice, chosen && { borderColor: accent, backgroundColor: tint(accent) }]}
    >
      <Icon
        name={rest.disabled ? 'remove-circle-outline' : MARKS[rest.role][chosen ? 1 : 0]}
        size={22}
        ink={chosen ? 'accent' : 'meta'}
      />
      <Column grow style={styles.words}>
        <AppText variant="strong" ink={rest.disabled ? 'meta' : 'headline'}>
          {label}
        </AppText>
        {detail ? <AppText variant="small">{detail}</AppText> : null}
      </Column>
      {end}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corner.control + 2,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: gap.tight,
    borderRadius: corner.control,
  },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.base },
  pills: { flexDirection: 'row', gap: gap.tight, paddingHorizontal: gap.base },
  reach: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: gap.tight,
    borderRadius: corner.pill,
    backgroundColor: palette.chip,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: gap.tight,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.control,
  },
  words: { gap: 0 },
});
