import {
  LANE_OPEN_AFTER_END_MS,
  listMyLanes,
  type LaneEvent,
  type LaneRef,
  type VenueTime,
} from '@arena/shared';
import { serverNow } from '../frame/clock';
import { savedCopies } from '../frame/saved-copies';
import { savedStore } from '../frame/saved-store';

/** The lane that this device is working. */
export interface Station {
  lane: LaneRef;
  eventTitle: string;
  endsAt: VenueTime;
  outletName: string;
  laneCode: string;
}

export const myLanes = savedCopies(listMyLanes);

export const useStation = savedStore('lane.station', { station: null as Station | null }, { personal: true });

export function workLane(event: LaneEvent, { id, name, laneCode }: LaneEvent['outlets'][number]): void {
  const lane = { eventId: event.id, outletId: id };
  useStation.setState({
    station: { lane, eventTitle: event.title, endsAt: event.endsAt, outletName: name, laneCode },
  });
}

export const leaveLane = (): void => void useStation.setState({ station: null });

/** So that last week's empty queue is not mistaken for tonight's. */
export function leaveLaneIfOver(): void {
  const { station } = useStation.getState();
  if (station && serverNow() > Date.parse(station.endsAt) + LANE_OPEN_AFTER_END_MS) leaveLane();
}

export function isAtLane({ eventId, outletId }: LaneRef): boolean {
  const lane = useStation.getState().station?.lane;
  return lane?.eventId === eventId && lane.outletId === outletId;
}
