import type { LaneOrder } from '@arena/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button } from '..';

interface Props extends ComponentProps<typeof Button> {
  order: LaneOrder;
  act: (order: LaneOrder) => Promise<unknown>;
}

/** A button that acts on an order, and is busy until the server or the outbox has it. */
export function TapButton({ order, act, ...button }: Props): ReactNode {
  const { run, busy } = useAction(act);
  return <Button {...button} busy={busy} onPress={() => run(order)} />;
}
