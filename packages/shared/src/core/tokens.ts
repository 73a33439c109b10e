/** The look of the app, the console and the server's pages. */
export const palette = {
  ground: '#0D1117',
  card: '#161B22',
  inset: '#1C2128',
  chip: '#21262D',
  hairline: '#21262D',
  outline: '#30363D',
  fieldOutline: '#737C88',
  headline: '#FFFFFF',
  body: '#C9D1D9',
  meta: '#9AA4AF',
  accent: '#00D9C0',
  good: '#3FB950',
  waiting: '#D29922',
  bad: '#FF7B72',
  staff: '#BC8CFF',
  info: '#58A6FF',
} as const;

export type Tone = 'accent' | 'good' | 'waiting' | 'bad' | 'staff' | 'info' | 'meta';

/** A hue at 13%, as the ground for text in that hue. */
export const tint = (hex: string): string => `${hex}21`;

export const gap = { hair: 4, tight: 8, base: 16, section: 24, wide: 32, vast: 48 } as const;
export const corner = { tag: 4, control: 8, card: 12, sheet: 16, pill: 999 } as const;

export const typeScale = {
  hero: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 28, fontWeight: '700' },
  figure: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 14, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  small: { fontSize: 12, fontWeight: '400' },
} as const;

export const TOUCH_TARGET = 44;
