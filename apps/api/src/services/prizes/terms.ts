import { inZone, midSentence, showClock, showDay, showPrize, showWinnersCount } from '@arena/shared';
import type { DrawRow } from './save-draw';

export function drawTerms(draw: DrawRow, timeZone: string, needsConfirmedEmail: boolean): string[] {
  const when = (instant: string): string => {
    const time = inZone(instant, timeZone);
    return `${showClock(time)} on ${showDay(time, 'd MMMM yyyy')}`;
  };
  return [
    `The promoter is ${draw.promoter.replace(/\.$/, '')}.`,
    `Entry is free, with no purchase needed, from ${when(draw.opensAt)} until ${when(draw.closesAt)}. Each person may enter once.`,
    draw.entryRule,
    `Staff accounts cannot win.${needsConfirmedEmail ? ' To win, you must confirm your email address before the draw.' : ''}`,
    `At ${when(draw.drawsAt)}, ${showWinnersCount(draw.winnersCount)} will be drawn at random, each qualifying entry having the same chance. If there are fewer entries than prizes, every qualifying entry wins.`,
    `Each winner gets ${midSentence(showPrize(draw))}. There is no cash alternative.`,
    draw.prizeKind === 'credit'
      ? "Winners are told in the app. The credit is added to the winner's account at the draw, and cannot be spent on merchandise."
      : `Winners are told in the app, and given a claim code. ${draw.howToClaim.replace(/\.?$/, '.')} A prize that is not claimed may be redrawn, and the reason is published.`,
    "The draw's seed and entry ids are published so that anyone can check it, with no names. Staff can see a winner's contact details in order to deliver the prize.",
    'Apple is not a sponsor of this promotion and is not involved in it in any way. Nor is Google.',
    ...draw.terms.split(/\s*\n\s*/).filter(Boolean),
  ];
}
