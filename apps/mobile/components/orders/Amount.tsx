import { showPounds } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink } from '../../theme';
import { AppText, Row } from '..';

interface Props {
  label: string;
  pence: number;
  ink?: Ink;
  total?: boolean;
}

/** A line of a bill. */
export function Amount({ label, pence, ink, total }: Props): ReactNode {
  return (
    <Row accessible space="base" testID={label}>
      <AppText variant={total ? 'heading' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={total ? 'figure' : 'strong'} ink={ink}>
        {showPounds(pence)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
