export function showPounds(pence: number): string {
  const [pounds = '', fraction] = (Math.abs(pence) / 100).toFixed(2).split('.');
  return `${pence < 0 ? '−' : ''}£${pounds.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
}

export const sumOf = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

/** Splits whole pence in proportion to weights. The largest remainders take the odd pennies, earliest first. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = sumOf(weights, (weight) => weight);
  if (whole === 0 || total === 0) return weights.map(() => 0);
  const parts = weights.map((weight) => ({
    share: Math.floor((total * weight) / whole),
    remainder: (total * weight) % whole,
  }));
  const odd = total - sumOf(parts, (part) => part.share);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, odd)) part.share += 1;
  return parts.map((part) => part.share);
}

/** The VAT inside a price that includes it. */
export const vatWithin = (grossPence: number, vatPercent: number): number =>
  Math.round((grossPence * vatPercent) / (100 + vatPercent));
