import { palette } from '../core/tokens';

/** WCAG AA asks for 4.5. The rest allows for how screens round a blended colour. */
const SAFE_CONTRAST = 4.65;
/** As `tint()` lays a hue over a surface. */
const TINT_OPACITY = 0x21 / 0xff;

const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** `from`, taken `amount` (0 to 1) of the way to `to`. */
export function mixColours(from: string, to: string, amount: number): string {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((value, at) => Math.round(value + ((target[at] ?? 0) - value) * amount));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, from 1 to 21. */
export function contrastBetween(one: string, other: string): number {
  const [a, b] = [luminance(one), luminance(other)];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

/**
 * An editor's colour, lightened just enough to meet WCAG AA as text on its own tint over our lightest surface.
 * That is the hardest place, so it also reads on every other surface, and carries a ground-coloured label as a fill.
 */
export function readableAccent(chosen: string | null): string {
  if (chosen === null) return palette.accent;
  for (let percent = 0; percent < 100; percent++) {
    const accent = mixColours(chosen, '#FFFFFF', percent / 100);
    if (contrastBetween(accent, mixColours(palette.chip, accent, TINT_OPACITY)) >= SAFE_CONTRAST)
      return accent;
  }
  return palette.headline;
}
