import { BRIGHTS, CHALK, GOLD, INK, LAMP, PAPER, RED, WHITE } from '../palettes';
import { studio, tabletop } from '../props';
import { at, backdrop, box, disc, line, shape, times, type Scene } from '../shapes';

export const coffee: Scene = (dice) => [
  tabletop(dice),
  disc(600, 565, 320, '#B9683A', 52),
  disc(600, 558, 296, '#E09A62', 40),
  line('M450 290L290 215', GOLD, 16),
  shape('M420 250H630l-44 50q-14 60 44 230q4 24-24 24H434q-28 0-24-24q58-170 40-230z', '#D9793F'),
  line('M452 380H588M440 440l20-24l20 24l20-24l20 24l20-24l20 24l20-24l20 24M428 476H612', LAMP, 6),
  shape('M670 450H830q-4 90-52 108H722q-48-18-52-108', WHITE),
  disc(750, 452, 78, '#5B3420', 13),
  line('M686 496H814', dice.pick(BRIGHTS), 9),
  line('M730 410q-22-30 0-60t0-60M775 410q-22-30 0-60M520 215q-22-30 0-60t0-60', '#FFFFFF77', 9),
];

export const phone: Scene = (dice) => {
  const handset = [
    box(-140, -260, 280, 520, INK, 44),
    box(-126, -246, 252, 492, PAPER, 32),
    box(-40, -232, 80, 20, INK, 10),
    times(15, (i) =>
      box(-102 + (i % 3) * 74, -180 + Math.floor(i / 3) * 80, 56, 56, dice.pick(BRIGHTS), 16),
    ),
  ];
  const message = [box(-90, -44, 180, 88, WHITE, 26), line('M-54-14H54M-54 16H10', '#94A3B8', 12)];
  return [
    studio(dice),
    at(600, 338, handset, { turn: dice.between(4, 12) }),
    [385, 815].map((x) => at(x, dice.between(170, 500), message)),
  ];
};

export const clinic: Scene = (dice) => [
  backdrop(
    dice.pick([
      ['#8FD3E8', '#E3F6FA'],
      ['#8ADBC4', '#E6FAF1'],
      ['#B4BDF5', '#EEF0FE'],
    ] as const),
  ),
  times(12, (i) => at(50 + i * 100, dice.between(40, 640), line('M-18 0h36M0-18v36', CHALK, 12))),
  shape('M600 560C300 370 370 140 510 140q60 0 90 64q30-64 90-64c140 0 210 230-90 420', RED),
  line('M0 340H490l36-70l54 160l50-200l40 110H1200', WHITE, 14),
];
