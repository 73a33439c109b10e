import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap, palette } from '../../theme';
import { AppText } from './AppText';

interface GroupProps extends ViewProps {
  space?: keyof typeof gap;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Column({ space = 'tight', grow, style, ...rest }: GroupProps): ReactNode {
  return <View {...rest} style={[{ gap: gap[space] }, grow && styles.grow, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: GroupProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return <Column {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

interface SectionProps {
  label: string;
  /** At the right of the label. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ label, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row spread>
        <AppText variant="label" role="heading" style={styles.grow}>
          {label}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export const Rule = (): ReactNode => <View style={styles.rule} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  rule: { height: 1, backgroundColor: palette.hairline },
});
