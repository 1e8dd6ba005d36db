import {
  BLUE,
  CHALK,
  DAYLIGHTS,
  GLOW,
  GOLD,
  INK,
  LAMP,
  NIGHTS,
  PAPER,
  RED,
  SHADE,
  STUDIOS,
  WHITE,
} from '../palettes';
import { confetti, countryside, pines, studio, tabletop } from '../props';
import {
  at,
  backdrop,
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

const pitch = (y: number): Drawing =>
  times(5, (i) => ground(y + i * i * 8 + i * 26, i % 2 ? '#2E8B4E' : '#38A15D'));

const net = (x: number, y: number, columns: number, rows: number): Drawing => [
  times(columns + 1, (i) => line(`M${x + i * 40} ${y}v${rows * 40}`, '#FFFFFF66', 3)),
  times(rows + 1, (i) => line(`M${x} ${y + i * 40}h${columns * 40}`, '#FFFFFF66', 3)),
];

const ball = (fill: string, markings: Drawing): Drawing => [
  disc(0, 0, 150, fill),
  markings,
  shape('M0-150a150 150 0 0 1 0 300a190 190 0 0 0 0-300', '#00000018'),
];

export const stadium: Scene = (dice) => {
  const light = dice.pick(NIGHTS);
  const floodlight = [
    disc(0, 0, 100, GLOW),
    line('M0 0V220', '#CBD5E1', 7),
    box(-46, -22, 92, 44, '#FEF9C3', 6),
  ];
  return [
    backdrop(light.sky),
    [330, 870].map((x) => at(x, 105, floodlight)),
    shape('M0 220q600 90 1200 0V420H0z', light.near),
    times(240, (i) =>
      disc(
        (i % 60) * 20 + dice.between(0, 10),
        295 + Math.floor(i / 60) * 24,
        5,
        dice.pick([GOLD, BLUE, CHALK, GLOW]),
      ),
    ),
    pitch(400),
    line(
      `M0 404H1200M600 404V675${oval(600, 530, 210, 62)}M0 460H150L60 610H0M1200 460H1050l90 150h60`,
      CHALK,
      6,
    ),
  ];
};

export const goal: Scene = (dice) => {
  const patches = [
    shape('M0-54l51 37l-19 61h-64l-19-61z', INK),
    times(5, (i) =>
      at(
        0,
        0,
        [
          line('M0-54V-104M44-134L112-82', INK, 5),
          shape('M0-102l-46-32l4-10q42-12 84 0l4 10z', INK),
        ],
        { turn: i * 72 },
      ),
    ),
  ];
  return [
    backdrop(dice.pick(NIGHTS).sky),
    pitch(470),
    net(160, 110, 22, 9),
    line('M160 480V110h880V480', WHITE, 18),
    disc(600, 590, 150, SHADE, 24),
    at(600, dice.between(350, 440), ball(WHITE, patches), { turn: dice.between(0, 70) }),
  ];
};

export const basketball: Scene = (dice) => {
  const seams = line(
    `M-150 0H150M0-150V150M-104-108q84 108 0 216M104-108q-84 108 0 216${oval(0, 0, 150)}`,
    '#431407',
    7,
  );
  return [
    backdrop(dice.pick([['#7C2D12', '#EA8A35'], ...STUDIOS] as const)),
    line(
      `${oval(0, 338, 330)}${oval(1200, 338, 330)}M0 238h190v200H0M1200 238h-190v200h190M600 0V675`,
      '#FFFFFF66',
      7,
    ),
    disc(600, 590, 170, SHADE, 26),
    at(600, 330, ball('#F97316', seams), { scale: 1.35, turn: dice.between(0, 50) }),
  ];
};

export const volleyball: Scene = (dice) => {
  const panel = [
    shape('M0 0Q-50-80 0-150a150 150 0 0 1 70 17Q10-70 46-2z', BLUE),
    line('M0 0Q-50-80 0-150M92 20Q70-50 118-92', INK, 4),
  ];
  return [
    studio(dice),
    net(0, 440, 30, 6),
    box(0, 420, 1200, 28, WHITE),
    at(
      dice.between(520, 680),
      230,
      ball(
        '#FDE047',
        times(3, (i) => at(0, 0, panel, { turn: i * 120 })),
      ),
      { turn: dice.between(0, 60) },
    ),
  ];
};

export const tennis: Scene = (dice) => {
  const racket = [
    times(7, (i) =>
      line(`M${i * 30 - 90} ${-150 + (i - 3) ** 2 * 5}V${150 - (i - 3) ** 2 * 5}`, CHALK, 3),
    ),
    times(9, (i) =>
      line(`M${-120 + (i - 4) ** 2 * 3} ${i * 30 - 120}H${120 - (i - 4) ** 2 * 3}`, CHALK, 3),
    ),
    line(`${oval(0, 0, 124, 156)}M-66 134L0 250l66-116`, INK, 17),
    line('M0 250V390', PAPER, 32),
  ];
  return [
    backdrop(
      dice.pick([
        ['#B4502A', '#E07B45'],
        ['#1D5FA8', '#3F93DB'],
        ['#26774A', '#4FAE6B'],
      ] as const),
    ),
    line('M0 90H1200M0 590H1200M200 90V590M200 340H0M1040 0V675', CHALK, 10),
    at(560, 270, racket, { turn: dice.between(20, 45) }),
    at(790, 440, ball('#D9F043', line('M-104-104q90 104 0 208M104-104q-90 104 0 208', WHITE, 14)), {
      scale: 0.42,
      turn: 30,
    }),
  ];
};

export const track: Scene = (dice) => {
  const stopwatch = [
    box(-30, -205, 60, 50, INK, 10),
    disc(0, 0, 165, INK),
    disc(0, 0, 142, WHITE),
    times(12, (i) => at(0, 0, line('M0-124v16', INK, 6), { turn: i * 30 })),
    at(0, 0, line('M0 20V-100', RED, 10), { turn: dice.between(20, 340) }),
    disc(0, 0, 14, INK),
  ];
  return [
    ground(0, dice.pick(['#C8553D', '#2F6FC4'])),
    times(9, (i) => line(oval(0, 760, 480 + i * 110, 300 + i * 80), CHALK, 6)),
    disc(0, 760, 476, '#38A15D', 296),
    at(620, 350, stopwatch, { turn: 12, scale: 1.1 }),
  ];
};

export const pool: Scene = (dice) => [
  backdrop(['#0E7FC0', '#46CDE3']),
  times(40, () =>
    line(`M${dice.between(-40, 1180)} ${dice.between(0, 675)}q20-14 40 0t40 0`, '#FFFFFF44', 5),
  ),
  [120, 560].map((y) => times(40, (i) => box(i * 30, y, 26, 24, i % 8 < 4 ? RED : WHITE, 8))),
  line('M400 410L600 380L520 250L690 215', '#F2B88F', 52),
  disc(715, 355, 62, '#F2B88F'),
  shape('M650 372a66 66 0 1 1 128-36z', dice.pick([RED, GOLD, INK])),
  disc(742, 362, 20, INK, 13),
  line('M300 425q38-36 75 0t75 0t75 0t75 0t75 0t75 0t75 0t75 0', WHITE, 38),
];

export const bicycle: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const spokedWheel = [
    times(8, (i) => at(0, 0, line('M-105 0H105', CHALK, 2), { turn: i * 22.5 })),
    line(oval(0, 0, 110), INK, 14),
  ];
  return [
    countryside(dice, light),
    pines(dice, 550, light.near),
    ground(550, '#D9C7A3'),
    [425, 775].map((x) => at(x, 480, spokedWheel)),
    line(
      'M425 480l105-170h200L580 480zM580 480l-60-205M775 480l-58-220',
      dice.pick([RED, GOLD, WHITE]),
      16,
    ),
    line(`M485 270h70M717 258h56a28 28 0 0 1 0 56${oval(580, 480, 18)}`, INK, 16),
  ];
};

export const trophy: Scene = (dice) => [
  tabletop(dice),
  confetti(dice),
  line('M480 180h-70q-6 130 110 150M720 180h70q6 130-110 150', '#E59A12', 22),
  shape('M465 130h270q6 230-110 275v55l55 50H520l55-50v-55q-116-45-110-275', GOLD),
  line('M510 170q2 110 40 165', LAMP, 16),
  box(485, 505, 230, 80, INK, 10),
  box(550, 530, 100, 30, LAMP, 4),
];
