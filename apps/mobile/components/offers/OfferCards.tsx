import { unexpired, type OfferCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { Section } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { OfferTile } from './OfferTile';
import { Shelf } from './Shelf';

// Narrow enough for the next card to show at the edge of the smallest phone.
const TILE_WIDTH = 256;

interface Props {
  offers: OfferCard[];
  /** For a preview of another time. */
  nowMs?: number;
}

/** Home's section of offers, which is absent when there are none. */
export function OfferCards({ offers, nowMs }: Props): ReactNode {
  const serverNow = useServerNow();
  const now = nowMs ?? serverNow;
  const running = unexpired(offers, now);
  if (running.length === 0) return null;
  const width = running.length > 1 ? TILE_WIDTH : undefined;
  const tiles = running.map((offer) => <OfferTile key={offer.id} offer={offer} nowMs={now} width={width} />);
  return <Section label="Offers">{width ? <Shelf cardWidth={width}>{tiles}</Shelf> : tiles}</Section>;
}
