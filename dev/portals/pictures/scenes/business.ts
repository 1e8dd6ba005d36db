import { cycle } from '../../dice';
import {
  BLUE,
  CHALK,
  DAYLIGHTS,
  GOLD,
  INK,
  LAMP,
  PAPER,
  RED,
  SHADE,
  WHITE,
  WOOD,
} from '../palettes';
import { cloud, countryside, hills, studio, tabletop } from '../props';
import { at, backdrop, box, disc, ground, line, shape, times, type Scene } from '../shapes';

export const chart: Scene = (dice) => {
  const heights = Array.from({ length: 6 }, (_, i) => 60 + i * 36 + dice.between(-26, 26));
  const trend = heights.map((height, i) => `${400 + i * 80} ${450 - height}`).join('L');
  const colour = dice.pick([BLUE, '#14B8A6', '#8B5CF6']);
  return [
    studio(dice),
    box(320, 120, 560, 440, WHITE, 28),
    times(5, (i) => box(360, 190 + i * 80, 480, 3, '#E2E8F0')),
    line(`M${trend}`, GOLD, 10),
    heights.map((height, i) => [
      box(374 + i * 80, 512 - height, 52, height, colour, 8),
      disc(400 + i * 80, 450 - height, 13, INK),
    ]),
  ];
};

export const coins: Scene = (dice) => {
  const coin = [
    box(-66, 0, 132, 30, GOLD, 9),
    box(-66, 22, 132, 8, '#D98A0B', 4),
    times(5, (i) => box(-48 + i * 23, 5, 5, 14, LAMP)),
  ];
  const banknote = [
    box(0, -170, 340, 170, '#A7E3BE', 12),
    line('M20-150h300v130H20z', '#2F9E6B', 5),
    disc(170, -85, 44, '#2F9E6B'),
  ];
  return [
    tabletop(dice),
    [-48, -24].map((turn) => at(420, 500, banknote, { turn })),
    times(4, (stack) =>
      times(2 + stack * 3 + dice.between(0, 2), (i) =>
        at(390 + stack * 142 + dice.between(-6, 6), 550 - i * 30, coin),
      ),
    ),
  ];
};

export const factory: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const chimney = [
    at(50, -20, cloud(CHALK), { scale: 0.8 }),
    shape('M-20 0h40l10 380h-60z', PAPER),
    box(-22, 30, 44, 30, RED),
  ];
  return [
    countryside(dice, light),
    at(760, 170, chimney),
    at(850, 230, chimney),
    shape(
      'M300 590V390l140-80v80l140-80v80l140-80v110h190v170z',
      dice.pick(['#B5523B', '#33507F', '#3F4A63']),
    ),
    times(12, (i) => box(330 + (i % 6) * 66, 425 + Math.floor(i / 6) * 66, 46, 42, LAMP, 4)),
    box(760, 470, 110, 120, INK, 6),
    ground(585, light.near),
  ];
};

export const wind: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const turbine = (turn: number) => [
    shape('M-6 0h12l10 420h-32z', PAPER),
    times(3, (i) =>
      at(0, 0, shape('M-5 0Q-28-50 0-190Q14-60 5 0z', WHITE), { turn: turn + i * 120 }),
    ),
    disc(0, 0, 14, '#94A3B8'),
  ];
  return [
    countryside(dice, light),
    [110, 350, 860, 1090].map((x) =>
      at(x, dice.between(350, 390), turbine(dice.between(0, 119)), { scale: 0.6 }),
    ),
    at(600, 240, turbine(dice.between(0, 119))),
    hills(dice, 590, light.near),
  ];
};

export const market: Scene = (dice) => {
  const awning = dice.pick([RED, '#15803D', BLUE]);
  const first = dice.between(0, 4);
  const produce = ['#EF4444', '#84CC16', '#F97316', '#7E3FB2', '#FACC15'];
  const crate = (fill: string) => [
    times(3, (row) =>
      times(4 - row, (i) =>
        at(-72 + row * 24 + i * 48, -14 - row * 38, [
          disc(0, 0, 26, fill),
          disc(-8, -9, 6, '#FFFFFF66'),
        ]),
      ),
    ),
    box(-104, 0, 208, 110, '#D9A066', 6),
    box(-104, 50, 208, 8, SHADE),
    box(-36, 28, 72, 50, INK, 6),
    line('M-16 53h32', CHALK, 6),
  ];
  return [
    backdrop(['#E9C99B', PAPER]),
    ground(560, WOOD),
    times(5, (i) => at(150 + i * 225, 450, crate(cycle(produce, first + i)))),
    times(11, (i) => [
      box(i * 110 - 5, -60, 110, 280, SHADE, 55),
      box(i * 110 - 5, -60, 110, 260, i % 2 ? awning : WHITE, 55),
    ]),
  ];
};
