import type { Dice } from '../dice';
import {
  BRIGHTS,
  CHALK,
  GLASS,
  GLOW,
  INK,
  LAMP,
  PAPER,
  SHADE,
  STUDIOS,
  type Light,
} from './palettes';
import { at, backdrop, box, disc, ground, line, shape, times, type Drawing } from './shapes';

export const studio = (dice: Dice): Drawing => [
  backdrop(dice.pick(STUDIOS)),
  disc(600, 330, 290, GLOW),
  disc(dice.between(40, 200), dice.between(60, 400), dice.between(70, 130), GLOW),
  disc(dice.between(1000, 1160), dice.between(60, 400), dice.between(50, 110), GLOW),
];

export const tabletop = (dice: Dice): Drawing => [studio(dice), ground(540, '#00000040')];

export const cloud = (fill: string): Drawing =>
  shape('M-90 0a26 26 0 0 1 8-51a48 48 0 0 1 90-18a36 36 0 0 1 58 20a25 25 0 0 1 10 49z', fill);

export function sky(dice: Dice, light: Light): Drawing {
  const sun = [disc(0, 0, 84, GLOW), disc(0, 0, 52, '#FFF8E1')];
  return [
    backdrop(light.sky),
    at(dice.between(300, 900), dice.between(100, 160), sun),
    times(3, (i) =>
      at(i * 430 + dice.between(60, 300), dice.between(110, 220), cloud('#FFFFFF44')),
    ),
  ];
}

export function hills(dice: Dice, y: number, fill: string): Drawing {
  const height = () => y + dice.between(-45, 45);
  return shape(
    `M0 ${height()}C150 ${y - 90} 300 ${y - 70} 480 ${height()}S800 ${y - 40} 920 ${y - 50}S1120 ${y - 20} 1200 ${height()}V675H0z`,
    fill,
  );
}

export const countryside = (dice: Dice, light: Light): Drawing => [
  sky(dice, light),
  hills(dice, 330, light.far),
  hills(dice, 430, light.mid),
];

export function pines(dice: Dice, y: number, fill: string): Drawing {
  const pine = shape('M0-150l34 62h-16l30 50h-18l26 38H7v18H-7V0h-49l26-38h-18l30-50h-16z', fill);
  return [60, 170, 290, 930, 1040, 1150].map((x) =>
    at(x + dice.between(-30, 30), y, pine, { scale: dice.between(7, 13) / 10 }),
  );
}

export function tower(dice: Dice, columns: number, floors: number, fill: string): Drawing {
  const top = -floors * 34 - 24;
  return [
    box(0, top, columns * 28 + 18, -top, fill),
    times(columns * floors, (i) =>
      box(
        16 + (i % columns) * 28,
        top + 20 + Math.floor(i / columns) * 34,
        14,
        18,
        dice.pick([LAMP, LAMP, GLOW]),
      ),
    ),
  ];
}

export const skyline = (dice: Dice, y: number, fill: string): Drawing =>
  times(9, (i) =>
    at(
      i * 140 - 20,
      y,
      tower(dice, dice.between(3, 4), dice.between(3, 11 - Math.abs(i - 4)), fill),
    ),
  );

export const house = (dice: Dice): Drawing => [
  box(-50, -70, 100, 100, dice.pick([PAPER, '#FFFFFF', '#F6DDB5'])),
  box(-50, -70, 100, 10, SHADE),
  shape('M-66-68l42-44h48l42 44z', dice.pick(['#C8553D', '#A8432F', '#DD7247'])),
  times(3, (i) => box(-36 + i * 27, -46, 18, 26, '#5B4640', 2)),
];

export const ripples = (dice: Dice, y: number): Drawing =>
  times(14, (i) =>
    line(`M${i * 85} ${dice.between(y + 20, 660)}h${dice.between(30, 90)}`, '#FFFFFF55', 5),
  );

export const street: Drawing = [
  ground(520, '#2B2D42'),
  box(0, 520, 1200, 12, GLOW),
  times(7, (i) => box(i * 190, 630, 100, 9, CHALK, 4)),
];

export const wheel = (x: number, y: number): Drawing => [
  disc(x, y, 46, '#11111F'),
  disc(x, y, 21, '#CBD5E1'),
];

export const car = (fill: string): Drawing => [
  shape('M-250-40v-60q0-26 40-32l50-70q10-12 30-12H50q20 0 32 14l60 66l80 14q30 6 30 36v44z', fill),
  shape('M-172-134l40-60h78v60zM-38-134v-60H52l56 60z', GLASS),
  box(222, -104, 30, 20, LAMP, 6),
  box(-258, -56, 518, 22, '#475569', 10),
  wheel(-150, -40),
  wheel(150, -40),
];

/** Heads and shoulders along the picture's lower edge. */
export const audience = (dice: Dice, y: number, fill = INK): Drawing =>
  times(14, (i) =>
    at(i * 92 + dice.between(-14, 14), y + dice.between(-16, 16), [
      disc(0, 0, 28, fill),
      box(-50, 30, 100, 200, fill, 40),
    ]),
  );

export const confetti = (dice: Dice): Drawing =>
  times(46, () =>
    at(dice.between(0, 1200), dice.between(0, 500), box(0, 0, 18, 8, dice.pick(BRIGHTS), 2), {
      turn: dice.between(0, 180),
    }),
  );

export const stars = (dice: Dice): Drawing =>
  times(70, () => disc(dice.between(0, 1200), dice.between(0, 675), dice.between(1, 3), CHALK));
