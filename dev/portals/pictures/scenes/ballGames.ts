import {
  BLUE,
  CHALK,
  GLOW,
  GOLD,
  INK,
  NIGHTS,
  PAPER,
  RED,
  SHADE,
  STUDIOS,
  WHITE,
} from '../palettes';
import { studio } from '../props';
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

export const handball: Scene = (dice) => {
  const panels = times(3, (i) =>
    at(0, 0, line('M0-30Q70-50 76-104', WHITE, 24), { turn: i * 120 }),
  );
  return [
    backdrop(dice.pick(STUDIOS)),
    ground(470, '#E0A15E'),
    net(320, 110, 14, 9),
    line('M320 470V110h560V470M100 474q500 300 1000 0', WHITE, 18),
    [311, 871].map((x) => times(4, (i) => box(x, 150 + i * 84, 18, 42, RED))),
    times(7, (i) => box(328 + i * 84, 101, 42, 18, RED)),
    at(dice.between(540, 660), 370, ball(BLUE, panels), {
      scale: 0.85,
      turn: dice.between(0, 119),
    }),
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
