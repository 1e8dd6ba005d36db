import { CHALK, DAYLIGHTS, GOLD, INK, LAMP, RED, WHITE } from '../palettes';
import { confetti, countryside, pines, tabletop } from '../props';
import { at, backdrop, box, disc, ground, line, oval, shape, times, type Scene } from '../shapes';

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
