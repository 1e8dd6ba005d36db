export const INK = '#1E1B3A';
export const PAPER = '#FBF3E4';
export const WHITE = '#FFFFFF';
export const GOLD = '#FBBF24';
export const RED = '#E5484D';
export const BLUE = '#2F6FED';
export const WOOD = '#8A4B2D';
export const LAMP = '#FDE68A';
export const GLASS = '#BFE3F7';
export const GLOW = '#FFFFFF22';
export const CHALK = '#FFFFFFBB';
export const SHADE = '#00000026';

export const BRIGHTS = [RED, GOLD, BLUE, '#14B8A6', '#F97316', '#8B5CF6', '#EC4899'];

/** Times of day out of doors. The land gets darker from `far` to `near`. */
export const DAYLIGHTS = [
  {
    sky: ['#6DB3EA', '#E0F2FE'],
    far: '#A5C4E4',
    mid: '#5E9E8B',
    near: '#1F5F4B',
    water: '#1BA5A0',
  },
  {
    sky: ['#F79A6B', '#FDE6C4'],
    far: '#E0A088',
    mid: '#B5705A',
    near: '#5F3A3A',
    water: '#168C87',
  },
  {
    sky: ['#8B8FE0', '#FDD5D5'],
    far: '#B79FD1',
    mid: '#7B6FB0',
    near: '#38356B',
    water: '#5A8FD0',
  },
  {
    sky: ['#56BFC4', '#FDF3C8'],
    far: '#A9CFA8',
    mid: '#6BA66C',
    near: '#2B5E43',
    water: '#2397B5',
  },
  {
    sky: ['#F5B94E', '#FEF0CF'],
    far: '#DDBB7C',
    mid: '#9C9A4E',
    near: '#47542E',
    water: '#2A9D8F',
  },
] as const;

export const NIGHTS = [
  {
    sky: ['#312E81', '#B57BD0'],
    far: '#6D55AC',
    mid: '#4C3D8F',
    near: '#1E1B4B',
    water: '#3B3F9E',
  },
  {
    sky: ['#0B2545', '#2E77A8'],
    far: '#235A85',
    mid: '#17406A',
    near: '#0B1E36',
    water: '#14567D',
  },
  {
    sky: ['#3B1D5A', '#F0806C'],
    far: '#A04F78',
    mid: '#68346B',
    near: '#2A1740',
    water: '#5B3A86',
  },
] as const;

export type Light = (typeof DAYLIGHTS | typeof NIGHTS)[number];

/** Backdrops for a single object. */
export const STUDIOS = [
  ['#1E3A8A', '#4F8DF0'],
  ['#0F5F5C', '#35B8A2'],
  ['#4C1D95', '#9F7AEA'],
  ['#8C1D47', '#F07F86'],
  ['#155E85', '#62C3E8'],
  ['#27324D', '#6C80A8'],
] as const;
