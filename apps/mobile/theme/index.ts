import { palette, type Tone } from '@arena/shared';
import { createContext, use } from 'react';

export { corner, gap, palette, tint, TOUCH_TARGET, typeScale, type Tone } from '@arena/shared';

export const SCRIM = '#000000B3';
/** On a tablet or in a wide window, content stays this narrow. */
export const COLUMN_WIDTH = 640;

/** Wrap part of a screen in `<AccentContext value={colour}>` to give it an event's accent. */
export const AccentContext = createContext<string>(palette.accent);
export const useAccent = (): string => use(AccentContext);

export type Ink = Tone | 'headline' | 'body' | 'ground';

export function useInk(ink: Ink): string {
  const accent = useAccent();
  return ink === 'accent' ? accent : palette[ink];
}
