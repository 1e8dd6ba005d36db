import { cycle } from '../../dice';
import {
  BLUE,
  BRIGHTS,
  DAYLIGHTS,
  GLOW,
  GOLD,
  INK,
  LAMP,
  NIGHTS,
  PAPER,
  RED,
  SHADE,
  WHITE,
  WOOD,
} from '../palettes';
import { audience, countryside, pines, sky, skyline, tabletop } from '../props';
import {
  at,
  box,
  disc,
  ground,
  line,
  oval,
  shape,
  times,
  type Drawing,
  type Scene,
} from '../shapes';

const flag = (fill: string): Drawing => [
  line('M0 0V-380', PAPER, 9),
  shape('M4-374q40-20 76 0t76 0v110q-40 20-76 0t-76 0z', fill),
  shape('M4-336q40-20 76 0t76 0v34q-40 20-76 0t-76 0z', GLOW),
];

export const parliament: Scene = (dice) => {
  const light = dice.pick([...DAYLIGHTS, ...NIGHTS]);
  return [
    countryside(dice, light),
    ground(580, light.near),
    pines(dice, 580, light.near),
    at(600, 200, flag(BLUE), { scale: 0.36 }),
    box(230, 370, 740, 200, '#E2D3B8'),
    times(12, (i) => box(252 + i * 60, 410, 32, 100, '#51607A', 16)),
    box(390, 310, 420, 260, '#9C8B74'),
    times(6, (i) => box(390 + i * 77, 320, 35, 240, PAPER)),
    shape('M360 330v-34L600 190l240 106v34z', PAPER),
    disc(600, 268, 26, GOLD),
    times(3, (i) => box(220 - i * 30, 555 + i * 20, 760 + i * 60, 20, i === 1 ? '#E2D3B8' : PAPER)),
  ];
};

export const chamber: Scene = (dice) => {
  const majority = dice.between(70, 100);
  const partyAt = (angle: number) => (angle < majority ? GOLD : angle < 140 ? WHITE : INK);
  return [
    tabletop(dice),
    times(5, (row) =>
      times(9 + row * 3, (seat) => {
        const turn = (seat * 180) / (8 + row * 3);
        return at(600, 480, disc(-130 - row * 46, 0, 17, partyAt(turn)), { turn });
      }),
    ),
    shape('M545 440h110l-16 100h-78z', PAPER),
  ];
};

export const ballot: Scene = (dice) => {
  const paper = [
    box(-85, -120, 170, 240, WHITE, 8),
    times(3, (i) => [
      line(oval(-46, -76 + i * 52, 14), '#94A3B8', 4),
      box(-16, -82 + i * 52, 76, 12, '#CBD5E1', 6),
    ]),
    at(-46, -76 + dice.between(0, 2) * 52, line('M-16-16l32 32m0-32l-32 32', RED, 8)),
  ];
  return [
    tabletop(dice),
    at(600, 215, paper, { turn: dice.between(-12, 12) }),
    box(420, 330, 360, 260, PAPER, 14),
    box(420, 330, 360, 40, SHADE),
    box(396, 300, 408, 50, GOLD, 12),
    disc(600, 475, 66, BLUE),
    line('M574 449l52 52m0-52l-52 52', WHITE, 14),
  ];
};

export const podium: Scene = (dice) => [
  tabletop(dice),
  [200, 860].map((x) => at(x, 540, flag(dice.pick([BLUE, GOLD])))),
  [-28, 0, 28].map((turn) =>
    at(
      600,
      350,
      [
        line('M0 0V-130', INK, 9),
        box(-22, -200, 44, 76, dice.pick(BRIGHTS), 22),
        box(-24, -136, 48, 30, WHITE, 4),
      ],
      { turn },
    ),
  ),
  shape('M470 350h260l-36 250H506z', PAPER),
  box(440, 310, 320, 52, WOOD, 10),
  disc(600, 450, 46, BLUE),
  line(oval(600, 450, 28), GOLD, 6),
  audience(dice, 615),
];

export const flags: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const first = dice.between(0, 6);
  const starRing = times(12, (i) => at(80, -319, disc(0, 34, 5, GOLD), { turn: i * 30 }));
  return [
    sky(dice, light),
    skyline(dice, 675, light.far),
    [50, 260, 790, 1000].map((x, i) => at(x, 690, flag(cycle(BRIGHTS, first + i)), { scale: 1.1 })),
    at(490, 690, [flag('#1E40AF'), starRing], { scale: 1.55 }),
  ];
};

export const crowd: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const placard = () => [
    line('M0 0V240', WOOD, 10),
    box(-85, -60, 170, 120, WHITE, 8),
    line('M-52-20H52M-52 20H20', dice.pick(BRIGHTS), 16),
  ];
  return [
    sky(dice, light),
    skyline(dice, 560, light.far),
    times(5, (i) =>
      at(140 + i * 230, dice.between(260, 350), placard(), { turn: dice.between(-12, 12) }),
    ),
    audience(dice, 490, light.mid),
    at(40, 0, audience(dice, 570, light.near)),
  ];
};

export const court: Scene = (dice) => {
  const tilt = dice.between(8, 28);
  const pan = [line('M-76 180L0 0l76 180', PAPER, 5), shape('M-92 180H92a92 56 0 0 1-184 0', GOLD)];
  return [
    tabletop(dice),
    line(`M600 140V540M400 ${190 + tilt}L800 ${190 - tilt}`, GOLD, 20),
    disc(600, 190, 28, LAMP),
    at(400, 190 + tilt, pan),
    at(800, 190 - tilt, pan),
    box(520, 510, 160, 40, GOLD, 14),
    box(470, 540, 260, 40, WOOD, 10),
  ];
};
