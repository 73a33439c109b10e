import { FRAMES_FOR, type EventType, type FrameId } from '@arena/shared';
import type { ReactNode } from 'react';
import { Segments } from '..';
import { FRAMES } from './frames';

interface Props {
  eventType: EventType;
  value: FrameId;
  onChange: (frameId: FrameId) => void;
}

export function FrameChoice({ eventType, ...choice }: Props): ReactNode {
  const options = FRAMES_FOR[eventType].map((value) => ({ value, label: FRAMES[value].name }));
  return <Segments label="Frame" options={options} {...choice} />;
}
