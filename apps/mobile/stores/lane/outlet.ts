import { acknowledgeLaneConflict, listLaneItems, markSoldOut, pauseLane, type LaneRef } from '@arena/shared';
import { client } from '../../config/client';
import { savedCopies } from '../frame/saved-copies';
import { refreshQueue } from './queue';

export const laneItems = savedCopies(listLaneItems, { keep: 2 });

export async function setSoldOut(lane: LaneRef, id: string, soldOut: boolean): Promise<void> {
  await client.call(markSoldOut, { params: { ...lane, id }, body: { soldOut } });
  const items = laneItems.read({ params: lane }) ?? [];
  laneItems.put(
    { params: lane },
    items.map((item) => (item.id === id ? { ...item, soldOut } : item)),
  );
}

export async function setPaused(lane: LaneRef, paused: boolean): Promise<void> {
  await client.call(pauseLane, { params: lane, body: { paused } });
  await refreshQueue();
}

export async function acknowledgeConflict(lane: LaneRef, id: string): Promise<void> {
  await client.call(acknowledgeLaneConflict, { params: { ...lane, id } });
  await refreshQueue();
}
