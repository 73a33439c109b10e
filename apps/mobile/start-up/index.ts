import { useFrameStartUp } from './frame';
import { useLaneStartUp } from './lane';
import { useNightStartUp } from './night';
import { useOffersStartUp } from './offers';
import { useOrderingStartUp } from './ordering';
import { useQuizStartUp } from './quiz';

/** The work that goes on whichever screen is showing. */
export function StartUp(): null {
  useFrameStartUp();
  useLaneStartUp();
  useNightStartUp();
  useOffersStartUp();
  useOrderingStartUp();
  useQuizStartUp();
  return null;
}
