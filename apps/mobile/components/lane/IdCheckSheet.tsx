import { awaitsCollection, needsIdCheck, whyNotCollectable, type LaneOrder } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { askForId, markCollected, refuseId } from '../../stores/lane/work';
import { AppText, Button, ChoiceRow, Notice, Sheet } from '..';
import { OrderLines } from './OrderLines';
import { TapButton } from './TapButton';

const close = (): void => askForId(null);

export function IdCheckSheet({ order }: { order: LaneOrder }): ReactNode {
  const [refusing, setRefusing] = useState(false);
  const [restock, setRestock] = useState(false);
  const restricted = order.lines.filter((line) => line.ageRestricted && line.qty > 0);

  if (!awaitsCollection(order) || !needsIdCheck(order)) {
    return (
      <Sheet title={order.collectionCode} onClose={close}>
        <Notice tone="bad" text={whyNotCollectable(order) ?? 'Its 18+ items have been refunded.'} />
      </Sheet>
    );
  }
  const footer = refusing ? (
    <>
      <TapButton
        kind="danger"
        label="Refund these items"
        order={order}
        act={() => refuseId(order, restock).then(close)}
      />
      <Button kind="secondary" label="Go back" onPress={() => setRefusing(false)} />
    </>
  ) : (
    <>
      <TapButton label="ID is fine: hand over" order={order} act={() => markCollected(order).then(close)} />
      <Button kind="danger" label="Failed ID check" onPress={() => setRefusing(true)} />
    </>
  );
  return (
    <Sheet
      title={`${refusing ? 'Refuse 18+ items' : 'Check ID'} for ${order.collectionCode}`}
      onClose={close}
      footer={footer}
    >
      <AppText>
        {refusing
          ? 'Keep these back. The fan is refunded for them, and can still collect anything else. This cannot be undone.'
          : 'These are only for someone who is 18 or over.'}
      </AppText>
      <OrderLines lines={restricted} />
      {refusing && (
        <ChoiceRow
          role="checkbox"
          label="Put them back in stock"
          detail="Only if they can be sold again"
          chosen={restock}
          onPress={() => setRestock(!restock)}
        />
      )}
    </Sheet>
  );
}
