import {
  BLUE,
  BRIGHTS,
  CHALK,
  DAYLIGHTS,
  GLASS,
  GLOW,
  GOLD,
  INK,
  LAMP,
  NIGHTS,
  PAPER,
  RED,
  SHADE,
  WHITE,
} from '../palettes';
import {
  cloud,
  countryside,
  hills,
  pines,
  ripples,
  sky,
  skyline,
  stars,
  studio,
  wheel,
} from '../props';
import { at, backdrop, box, disc, ground, line, oval, shape, times, type Scene } from '../shapes';

export const mountains: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const peak = [
    shape('M0 0l380 440h-760z', '#6483B8'),
    shape('M0 0l112 130l-58-22l-30 48l-42-44l-44 30l-8-34l-42 22z', WHITE),
    shape('M0 0l380 440H70l-60-190l30-110z', SHADE),
  ];
  return [
    sky(dice, light),
    [150, 1020].map((x) => at(x, dice.between(220, 290), peak)),
    at(dice.between(500, 700), dice.between(130, 170), peak, { scale: 1.15 }),
    hills(dice, 560, '#DCE8F7'),
    hills(dice, 630, WHITE),
    pines(dice, 620, '#14532D'),
  ];
};

export const river: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  return [
    countryside(dice, light),
    box(340, 320, 520, 220, '#BDEBF0', 30),
    times(13, (i) =>
      line(`M${395 + i * 34} ${dice.between(335, 390)}v${dice.between(70, 130)}`, WHITE, 9),
    ),
    shape(
      'M0 270q220-30 370 30q50 90 40 240H0zM1200 260q-240-20-370 40q-50 100-40 240h410z',
      light.near,
    ),
    ground(520, light.water),
    times(10, (i) => disc(400 + i * 45, 520, dice.between(30, 46), WHITE, dice.between(18, 30))),
    ripples(dice, 550),
    pines(dice, 285, light.near),
  ];
};

export const fields: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const tractor = [
    box(-130, -250, 140, 150, INK, 14),
    box(-114, -234, 108, 90, GLASS, 6),
    box(90, -210, 14, 80, INK, 4),
    box(-140, -145, 310, 90, dice.pick([RED, BLUE, '#F97316']), 18),
    at(-90, -60, wheel(0, 0), { scale: 1.7 }),
    wheel(125, -28),
  ];
  return [
    countryside(dice, light),
    ground(470, '#E5B94B'),
    times(13, (i) => shape(`M${i * 100} 470h36L${i * 220 - 640} 675h-90z`, '#7C9A3C')),
    at(dice.between(520, 660), 560, tractor),
  ];
};

export const sea: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const ship = [
    box(-50, -220, 56, 70, dice.pick(BRIGHTS), 6),
    shape('M-190-60v-56h50v-52H80l30 52h40l30 56z', WHITE),
    times(9, (i) => disc(-155 + i * 36, -88, 9, BLUE)),
    box(-120, -152, 190, 20, GLASS, 6),
    shape('M-240-60h500l-60 84h-410z', INK),
  ];
  return [
    sky(dice, light),
    hills(dice, 400, light.far),
    ground(430, light.water),
    at(dice.between(560, 640), 500, ship),
    ground(515, light.water),
    ripples(dice, 500),
  ];
};

export const rain: Scene = (dice) => {
  const umbrella = [
    line('M0-200V190a36 36 0 0 1-72 0', PAPER, 14),
    shape(
      'M-240 0a240 185 0 0 1 480 0q-60-50-120 0q-60-50-120 0q-60-50-120 0q-60-50-120 0',
      dice.pick([RED, GOLD, '#F97316']),
    ),
    shape(
      'M0-185Q-120-140-120 0q60-50 120 0zM0-185Q120-140 120 0q60-50 120 0A240 185 0 0 0 0-185',
      SHADE,
    ),
  ];
  return [
    backdrop(['#334466', '#8FA9C7']),
    skyline(dice, 675, '#566C92'),
    times(70, () =>
      line(`M${dice.between(0, 1220)} ${dice.between(80, 660)}l-12 36`, '#FFFFFF77', 4),
    ),
    times(6, (i) => at(i * 240, dice.between(130, 190), cloud('#C9D6E8'), { scale: 1.15 })),
    at(600, 390, umbrella, { turn: dice.between(6, 18) }),
  ];
};

export const space: Scene = (dice) => {
  const planet = [
    line(oval(0, 0, 290, 66), LAMP, 24),
    disc(0, 0, 170, dice.pick(BRIGHTS)),
    line('M-135-80H60M-60-30H150M-150 20H-20', GLOW, 26),
    shape('M0-170a170 170 0 0 1 0 340a250 250 0 0 0 0-340', SHADE),
    line('M-290 0a290 66 0 0 0 580 0', LAMP, 24),
  ];
  return [
    backdrop(['#0B1030', dice.pick(NIGHTS).mid]),
    stars(dice),
    disc(dice.between(900, 1080), dice.between(90, 200), 36, GLASS),
    at(600, 338, planet, { turn: dice.between(10, 26) }),
  ];
};

export const globe: Scene = (dice) => [
  studio(dice),
  stars(dice),
  disc(600, 338, 230, '#8FD8F5'),
  shape(
    'M520 300q50-34 110-8l50 12l36 62l-34 34l-14 70l-48 50l-30-50l-6-72l-66-14l-22-44zM540 262l10-50l44-14l16-46l70-22q100 44 138 150l-44 44l-34-40l-36 18l-34-44l-60-12zM376 300q10-80 84-138l16 50l-50 58l-10 70l44 50l-14 106q-80-80-70-196',
    '#2F9E6B',
  ),
  shape('M600 108a230 230 0 0 1 0 460a300 300 0 0 0 0-460', SHADE),
  at(
    600,
    338,
    [line('M-226-42C-420 40-120 100 120 66S380-20 226-42', CHALK, 5), disc(120, 66, 14, GOLD)],
    { turn: dice.between(-25, 25) },
  ),
];
