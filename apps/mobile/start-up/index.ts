import { useFrameStartUp } from './frame';
import { useLaneStartUp } from './lane';
import { useNightStartUp } from './night';
import { useOrderingStartUp } from './ordering';

/** The work that goes on whichever screen is showing. */
export function StartUp(): null {
  useFrameStartUp();
  useLaneStartUp();
  useNightStartUp();
  useOrderingStartUp();
  return null;
}
