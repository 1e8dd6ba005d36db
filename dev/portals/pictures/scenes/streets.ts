import {
  BLUE,
  BRIGHTS,
  CHALK,
  DAYLIGHTS,
  GLASS,
  GOLD,
  INK,
  NIGHTS,
  PAPER,
  RED,
  WHITE,
} from '../palettes';
import {
  car,
  cloud,
  countryside,
  house,
  pines,
  ripples,
  sky,
  skyline,
  street,
  tower,
  wheel,
} from '../props';
import { at, backdrop, box, disc, ground, line, shape, times, type Scene } from '../shapes';

export const city: Scene = (dice) => {
  const light = dice.pick(NIGHTS);
  return [
    countryside(dice, light),
    skyline(dice, 675, light.near),
    at(dice.pick([400, 540, 680]), 675, tower(dice, 4, 15, light.near)),
  ];
};

export const town: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  const minaret = [
    box(-13, -250, 26, 300, WHITE),
    box(-22, -190, 44, 14, '#D9D2C5', 4),
    shape('M-15-250l15-72l15 72z', '#51607A'),
  ];
  const belfry = [
    box(-32, -190, 64, 240, '#EBD3A8'),
    shape('M-40-190l40-84l40 84z', '#51607A'),
    disc(0, -150, 19, WHITE),
    line('M0-162v12h9', INK, 4),
  ];
  const houses = (y: number, scale: number) =>
    times(11, (i) =>
      at(i * 135 * scale + dice.between(-20, 20), y + dice.between(-18, 18), house(dice), {
        scale,
      }),
    );
  return [
    countryside(dice, light),
    at(dice.between(400, 520), 470, minaret),
    at(dice.between(690, 800), 470, belfry),
    houses(490, 0.9),
    times(14, (i) => disc(i * 92, 545, dice.between(42, 62), light.near)),
    houses(585, 1.15),
    ground(596, '#C9B99B'),
    ground(616, light.water),
    ripples(dice, 616),
  ];
};

export const bridge: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  return [
    countryside(dice, light),
    ground(540, light.water),
    ripples(dice, 540),
    [70, 220, 980, 1130].map((x) => at(x, dice.between(320, 345), house(dice), { scale: 1.4 })),
    shape('M0 350h270L600 268l330 82h270v325H890V590a290 270 0 0 0-580 0v85H0z', '#F3E7D0'),
    line('M310 675V590a290 270 0 0 1 580 0v85M0 350h270L600 268l330 82h270', '#D8C5A2', 14),
    times(24, (i) =>
      box((i % 2) * 920 + dice.between(0, 230), dice.between(380, 580), 46, 16, '#E4D4B5', 4),
    ),
    [0, 130, 260, 940, 1070, 1200].map((x) => disc(x, 680, dice.between(85, 135), light.near)),
  ];
};

export const road: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  return [
    countryside(dice, light),
    pines(dice, 510, light.near),
    street,
    at(600, 590, car(dice.pick(BRIGHTS))),
  ];
};

export const tram: Scene = (dice) => {
  const light = dice.pick(DAYLIGHTS);
  return [
    sky(dice, light),
    skyline(dice, 520, light.far),
    street,
    line('M0 215H1200M560 320l60-52l-50-52', INK, 6),
    [390, 490, 710, 810].map((x) => wheel(x, 545)),
    box(290, 315, 620, 235, dice.pick([GOLD, RED, BLUE]), 48),
    box(290, 480, 620, 18, WHITE),
    times(6, (i) => box(322 + i * 95, 355, 80, i % 3 === 1 ? 175 : 100, '#22345A', 12)),
    box(0, 590, 1200, 7, CHALK),
  ];
};

export const police: Scene = (dice) => {
  const light = dice.pick(NIGHTS);
  const beacon = (x: number, colour: string) => [
    disc(x * 3, -235, 150, `${colour}33`),
    disc(x * 2, -230, 80, `${colour}55`),
    box(x - 28, -238, 56, 26, colour, 8),
  ];
  return [
    sky(dice, light),
    skyline(dice, 520, light.mid),
    street,
    at(560, 590, [beacon(-28, RED), beacon(28, '#4C9AFF')]),
    at(600, 590, [car('#F1F5F9'), box(-95, -116, 190, 34, BLUE, 6)]),
  ];
};

export const fire: Scene = (dice) => {
  const flame = (fill: string) =>
    shape(
      'M0 0C-150 0-170-130-100-220q10 50 40 60C-80-260-30-340 30-380q-10 90 50 150q20-20 22-56C190-170 170 0 0 0',
      fill,
    );
  const engine = [
    line('M-220-215L130-290M-214-187L136-262', PAPER, 8),
    times(9, (i) => line(`M${-200 + i * 39} ${-219 - i * 8.4}l6 27`, PAPER, 6)),
    shape('M-250-40v-150H200l50 70v80z', '#DC2626'),
    shape('M130-172h60l36 54h-96z', GLASS),
    times(3, (i) => box(-228 + i * 112, -170, 96, 64, '#E2E8F0', 6)),
    box(-250, -92, 500, 12, WHITE),
    wheel(-150, -40),
    wheel(150, -40),
  ];
  return [
    backdrop([dice.pick(NIGHTS).near, '#B4432B']),
    pines(dice, 510, INK),
    at(
      dice.between(620, 740),
      540,
      [disc(0, -190, 260, '#F9731633'), flame('#F97316'), at(0, 0, flame(GOLD), { scale: 0.7 })],
      { scale: 1.25 },
    ),
    street,
    at(580, 610, engine),
  ];
};

export const plane: Scene = (dice) => {
  const livery = dice.pick([RED, BLUE, '#0F766E']);
  const airliner = [
    shape('M-20-30l-90-110h44L90-30z', '#CBD5E1'),
    shape('M-270-20l-40-130h50l100 120z', livery),
    shape('M-285-40H200q80 6 110 56q-10 30-90 30H-150q-90-16-135-86', WHITE),
    shape('M-30 16l-120 170h54L110 16zM222-24q34 6 52 26h-52z', livery),
    times(11, (i) => disc(-150 + i * 32, -10, 8, '#22345A')),
  ];
  return [
    sky(dice, dice.pick(DAYLIGHTS)),
    times(6, (i) => at(i * 240, dice.between(680, 740), cloud('#FFFFFFAA'), { scale: 2.2 })),
    at(600, 320, airliner, { turn: -dice.between(6, 16) }),
  ];
};
