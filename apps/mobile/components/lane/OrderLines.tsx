import { showAllergens, type LaneOrder } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row, Tag } from '..';

type Line = LaneOrder['lines'][number];

function OrderLine({ line: { name, qty, refundedQty, allergens } }: { line: Line }): ReactNode {
  const gone = qty === 0;
  return (
    <Row style={styles.line}>
      <AppText variant="heading" ink={gone ? 'meta' : 'headline'} style={[styles.qty, gone && styles.struck]}>
        {gone ? refundedQty : qty} ×
      </AppText>
      <Row grow wrap style={styles.words}>
        <AppText
          variant="heading"
          ink={gone ? 'meta' : 'headline'}
          style={[styles.name, gone && styles.struck]}
        >
          {name}
        </AppText>
        {refundedQty > 0 && <Tag tone="staff" label={gone ? 'Refunded' : `${refundedQty} more refunded`} />}
        {!gone && allergens?.length !== 0 && (
          <Tag tone="waiting" icon={allergens ? 'warning' : 'help-circle'} label={showAllergens(allergens)} />
        )}
      </Row>
    </Row>
  );
}

export function OrderLines({ lines }: { lines: Line[] }): ReactNode {
  return (
    <Column space="hair">
      {lines.map((line, index) => (
        <OrderLine key={index} line={line} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  qty: { minWidth: 28, fontVariant: ['tabular-nums'] },
  words: { rowGap: 2 },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
