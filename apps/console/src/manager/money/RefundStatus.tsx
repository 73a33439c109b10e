import { retryFailedRefund, showPounds, type RefundRow, type RefundState, type Tone } from '@arena/shared';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton, Tag, useAction } from '../../frame';

type Shares = Pick<RefundRow, 'cardPence' | 'creditPence'>;

const LOOKS: Record<RefundState, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'waiting' },
  succeeded: { label: 'Returned', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export const showShares = ({ cardPence, creditPence }: Shares): string =>
  [
    cardPence > 0 && `${showPounds(cardPence)} to card`,
    creditPence > 0 && `${showPounds(creditPence)} as credit`,
  ]
    .filter(Boolean)
    .join(', ') || 'nothing to return';

export function RefundStatus({ refund }: { refund: Shares & Pick<RefundRow, 'id' | 'state'> }): ReactElement {
  const retry = useAction(retryFailedRefund, 'Refund sent again');
  const { label, tone } = LOOKS[refund.state];
  return (
    <Stack direction="row" alignItems="center" gap={1}>
      <Tag tone={tone}>{label}</Tag>
      {refund.state === 'failed' && (
        <ConfirmButton
          label="Send again"
          color="primary"
          size="small"
          question={`Send ${showPounds(refund.cardPence)} to the card again?`}
          onConfirm={() => retry.mutateAsync({ params: { id: refund.id } })}
        >
          The processor did not return this money. Do not send it again if you have repaid the fan another
          way.
        </ConfirmButton>
      )}
    </Stack>
  );
}
