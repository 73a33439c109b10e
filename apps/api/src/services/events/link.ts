import { eventLinkPath } from '@arena/shared';
import { toString as drawQrCode } from 'qrcode';
import { publicUrl } from '../../settings';
import type { Arena } from '../arena';

export const eventLink = (arena: Arena, eventId: string): string =>
  `${publicUrl(arena.settings)}${eventLinkPath(eventId)}`;

/** The link as an SVG. The margin is the quiet zone that scanners need. */
export const eventQrCode = (link: string): Promise<string> =>
  drawQrCode(link, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 });
