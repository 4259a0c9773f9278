import type { SamplePerson } from '../person';
import type { Random } from '../random';
import { drawText } from '../svg';
import type { CardDesign } from './design';
import { drawCardPattern } from './pattern';

/** Draws a card of the right size, with a name and a number, that is not a voter card. */
export function drawLoyaltyCard(random: Random, person: SamplePerson, design: CardDesign): string {
  const style = { ...design.value, capHeight: 24, maxWidth: 730 };
  const memberNumber = [4, 4, 4].map(random.digits).join(' ');
  return [
    drawCardPattern(random, design),
    drawText('Panadería La Muestra', { x: 60, y: 130 }, { ...design.title, capHeight: 44 }),
    drawText('Tarjeta de cliente frecuente', { x: 60, y: 195 }, style),
    drawText(memberNumber, { x: 60, y: 390 }, { ...style, capHeight: 34 }),
    drawText(person.card.fullName, { x: 60, y: 460 }, style),
  ].join('');
}
