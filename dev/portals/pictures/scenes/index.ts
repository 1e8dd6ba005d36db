import { seededDice } from '../../dice';
import { mirrored, svgOf } from '../shapes';
import * as ballGames from './ballGames';
import * as business from './business';
import * as civic from './civic';
import * as culture from './culture';
import * as everyday from './everyday';
import * as nature from './nature';
import * as races from './races';
import * as streets from './streets';

const SCENES = {
  ...ballGames,
  ...business,
  ...civic,
  ...culture,
  ...everyday,
  ...nature,
  ...races,
  ...streets,
};

export type SceneName = keyof typeof SCENES;

export const isSceneName = (name: unknown): name is SceneName =>
  typeof name === 'string' && Object.hasOwn(SCENES, name);

export function sceneSvg(name: SceneName, seed: number): string {
  const dice = seededDice(seed);
  const drawing = SCENES[name](dice);
  // A mirror would turn a chart's growth into decline.
  return svgOf(name === 'chart' ? drawing : dice.pick([drawing, mirrored(drawing)]));
}
