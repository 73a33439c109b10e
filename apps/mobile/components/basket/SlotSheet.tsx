import { isSlotOpen, showClock, slotClosesMs, type MenuOutlet, type Slot } from '@arena/shared';
import type { ReactNode } from 'react';
import { showWhen } from '../../rules/orders';
import { AppText, ChoiceRow, Column, Sheet, Tag } from '..';

export const showSlot = ({ startsAt, name }: Slot): string =>
  [showClock(startsAt), name].filter(Boolean).join(' · ');

export const showClosing = (slot: Slot, nowMs: number): string =>
  `Order by ${showWhen(slot.closesAt, nowMs)}`;

export function RoomTag({ slot }: { slot: Slot }): ReactNode {
  if (slot.room === 'plenty') return null;
  return slot.room === 'full' ? <Tag label="Full" tone="bad" /> : <Tag label="Nearly full" tone="waiting" />;
}

interface Props {
  outlet: MenuOutlet;
  chosenId: string;
  nowMs: number;
  onChoose: (slotId: string) => void;
  onClose: () => void;
}

export function SlotSheet({ outlet, chosenId, nowMs, onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet title="Collection time" onClose={onClose}>
      <AppText ink="meta">{`Lane ${outlet.laneCode}, ${outlet.name}`}</AppText>
      <Column role="radiogroup" aria-label="Collection time">
        {outlet.slots
          .filter((slot) => nowMs < slotClosesMs(slot.startsAt))
          .map((slot) => (
            <ChoiceRow
              key={slot.id}
              role="radio"
              label={showSlot(slot)}
              detail={showClosing(slot, nowMs)}
              chosen={slot.id === chosenId}
              disabled={!isSlotOpen(slot, nowMs)}
              end={<RoomTag slot={slot} />}
              onPress={() => {
                onChoose(slot.id);
                onClose();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
