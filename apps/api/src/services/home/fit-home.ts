import { HOME_BYTES, type Home } from '@arena/shared';

const bytesOf = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));

/** Far more than an upload's address, so only pictures kept elsewhere are given up. */
const LONG_ADDRESS_BYTES = 200;
const unlessLong = (address: string | null): string | null =>
  bytesOf(address) > LONG_ADDRESS_BYTES ? null : address;

/** What gives way, least missed first. */
const ECONOMIES: ((home: Home) => Partial<Home>)[] = [
  ({ offers, exclusives }) => ({
    offers: offers.map((offer) => ({ ...offer, summary: '' })),
    exclusives: exclusives.map((item) => ({ ...item, teaser: '' })),
  }),
  ({ offers, exclusives, nextEvent }) => ({
    offers: offers.map((offer) => ({ ...offer, imageUrl: unlessLong(offer.imageUrl) })),
    exclusives: exclusives.map((item) => ({ ...item, coverUrl: unlessLong(item.coverUrl) })),
    nextEvent: nextEvent && { ...nextEvent, artworkUrl: unlessLong(nextEvent.artworkUrl) },
  }),
  ({ event }) => ({ event: { ...event, artworkUrl: unlessLong(event.artworkUrl) } }),
];

const LISTS = ['orderBy', 'banners', 'offers', 'exclusives', 'news'] as const;

/** Keeps Home within `HOME_BYTES` whatever editors enter. Cards go only as a last resort, from the end of the heaviest list. */
export function fitHome(whole: Home): Home {
  let home = whole;
  for (const economy of ECONOMIES) {
    if (bytesOf(home) > HOME_BYTES) home = { ...home, ...economy(home) };
  }
  while (bytesOf(home) > HOME_BYTES) {
    const heaviest = LISTS.reduce((a, b) => (bytesOf(home[b]) > bytesOf(home[a]) ? b : a));
    if (home[heaviest].length === 0) break;
    home = { ...home, [heaviest]: home[heaviest].slice(0, -1) };
  }
  return home;
}
