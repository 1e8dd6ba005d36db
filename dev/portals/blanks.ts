import { cycle } from './cycle';
import places from './news/places.json' with { type: 'json' };

/**
 * Fills a story's blanks, differently at each `turn`: `{grad}`, `{grada}` and `{gradu}` are the
 * cases of a town in BiH, `{metropola}`, `{metropole}` and `{metropoli}` those of a city abroad,
 * and `{dva|tri}` is a choice.
 */
export function fillBlanks(text: string, turn: number): string {
  const [grad, grada, gradu] = cycle(places.towns, turn);
  const [metropola, metropole, metropoli] = cycle(places.citiesAbroad, turn);
  const names = new Map(Object.entries({ grad, grada, gradu, metropola, metropole, metropoli }));
  return text.replace(
    /\{(.+?)\}/g,
    (_, blank: string) => names.get(blank) ?? cycle(blank.split('|'), turn),
  );
}
