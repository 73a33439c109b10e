import { showPounds } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, Card, Column, Icon, Row } from '..';

export function CreditBalance({ pence, onPress }: { pence: number; onPress?: () => void }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow space="hair">
          <AppText variant="label">Credit</AppText>
          <AppText variant="hero" ink={pence > 0 ? 'accent' : 'headline'} testID="credit-balance">
            {showPounds(pence)}
          </AppText>
          <AppText variant="small">
            {pence > 0
              ? 'It comes off your next food and drink order.'
              : 'Win credit for food and drink in quizzes and competitions.'}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}
