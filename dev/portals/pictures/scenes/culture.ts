import { cycle } from '../../dice';
import {
  BRIGHTS,
  CHALK,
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
import { audience, confetti, studio, tabletop } from '../props';
import {
  at,
  backdrop,
  box,
  disc,
  ground,
  line,
  mirrored,
  oval,
  shape,
  times,
  type Scene,
} from '../shapes';

export const concert: Scene = (dice) => {
  const guitar = [
    shape(
      'M0-90c90 0 80 70 66 104C140 90 100 180 0 180S-140 90-66 14C-80-20-90-90 0-90',
      dice.pick([GOLD, '#F97316', RED]),
    ),
    disc(0, 20, 36, INK),
    box(-14, -270, 28, 270, WOOD),
    box(-24, -320, 48, 66, PAPER, 10),
    box(-38, 104, 76, 16, INK, 4),
    line('M-7-260V110M7-260V110', CHALK, 2),
  ];
  return [
    backdrop([INK, dice.pick(NIGHTS).far]),
    times(6, (i) =>
      at(
        100 + i * 200,
        10,
        [shape('M-14 0h28l130 760h-288z', `${dice.pick(BRIGHTS)}55`), disc(0, 0, 28, LAMP)],
        { turn: dice.between(-26, 26) },
      ),
    ),
    confetti(dice),
    at(570, 360, guitar, { turn: dice.between(20, 40) }),
    audience(dice, 590),
  ];
};

export const theatre: Scene = (dice) => {
  const mask = (fill: string, mouth: string) => [
    shape('M-115-130q115 44 230 0C135 50 70 150 0 150S-135 50-115-130', fill),
    shape(`M-80-30q28-42 58 0q-29 12-58 0M22-30q28-42 58 0q-29 12-58 0${mouth}`, INK),
  ];
  const curtain = [
    shape('M0 0H340Q320 300 150 430q50 110 50 170H0z', '#B91C3C'),
    line('M90 0q10 260-30 580M180 0q0 250-80 420M260 0q-10 250-130 420', SHADE, 16),
  ];
  return [
    studio(dice),
    ground(580, WOOD),
    at(700, 370, mask(GOLD, 'M-50 90q50-84 100 0q-50-24-100 0'), { turn: dice.between(8, 20) }),
    at(505, 300, mask(PAPER, 'M-58 44q58 24 116 0q-58 110-116 0'), { turn: -dice.between(8, 20) }),
    curtain,
    mirrored(curtain),
    times(8, (i) => disc(75 + i * 150, 0, 92, '#8F1230', 66)),
  ];
};

export const cinema: Scene = (dice) => {
  const stripes = [
    box(0, -56, 420, 56, INK, 6),
    times(4, (i) => shape(`M${50 + i * 96}-56h48l-32 56h-48z`, WHITE)),
  ];
  const clapperboard = [
    box(-210, -20, 420, 230, INK, 14),
    at(-210, 0, stripes),
    at(-210, -60, stripes, { turn: -dice.between(12, 22) }),
    line('M-170 70H170M-170 150H170M-50 70v80M70 70v80', CHALK, 5),
  ];
  const film = [
    box(-100, 0, 1400, 170, '#00000055'),
    times(9, (i) => box(i * 160 - 90, 36, 140, 98, `${GOLD}CC`, 8)),
    times(35, (i) => [10, 146].map((y) => box(i * 40 - 90, y, 20, 14, CHALK, 3))),
  ];
  return [
    studio(dice),
    at(0, 420, film, { turn: -dice.between(5, 14) }),
    at(610, 340, clapperboard, { turn: 5 }),
  ];
};

export const gallery: Scene = (dice) => {
  const painting = () => {
    const first = dice.between(0, 6);
    return [
      box(-160, -180, 336, 376, SHADE),
      box(-168, -188, 336, 376, INK),
      box(-154, -174, 308, 348, WHITE),
      box(-125, dice.between(-140, -40), 140, 170, cycle(BRIGHTS, first)),
      disc(45, dice.between(-70, 0), 80, cycle(BRIGHTS, first + 1)),
      shape(`M-100 145L${dice.between(-40, 60)}-10L125 145z`, cycle(BRIGHTS, first + 2)),
    ];
  };
  return [
    tabletop(dice),
    at(600, 285, painting()),
    [190, 1010].map((x) => at(x, 285, painting(), { scale: 0.65 })),
    line('M380 520q220 110 440 0', RED, 12),
    line('M380 510V640M820 510V640', GOLD, 16),
  ];
};

export const books: Scene = (dice) => {
  const first = dice.between(0, 6);
  const book = (fill: string) => [
    box(-200, 0, 400, 72, fill, 14),
    box(-160, 13, 360, 46, PAPER, 6),
    line('M-130 29H190M-90 44H190', SHADE, 3),
  ];
  return [
    tabletop(dice),
    times(5, (i) => at(600 + dice.between(-36, 36), 510 - i * 72, book(cycle(BRIGHTS, first + i)))),
    line(`${oval(545, 178, 40)}${oval(655, 178, 40)}M585 172q15-14 30 0`, INK, 9),
  ];
};

export const vinyl: Scene = (dice) => [
  studio(dice),
  times(30, (i) =>
    at(
      20 + i * 40,
      338,
      line(`M0 ${-dice.between(10, 130)}V${dice.between(10, 130)}`, '#FFFFFF55', 16),
    ),
  ),
  disc(600, 338, 245, '#14121F'),
  times(5, (i) => line(oval(600, 338, 120 + i * 26), GLOW, 3)),
  shape('M600 338L722 126a245 245 0 0 1 90 90zM600 338L478 550a245 245 0 0 1-90-90z', GLOW),
  disc(600, 338, 88, dice.pick(BRIGHTS)),
  disc(600, 338, 11, PAPER),
];
