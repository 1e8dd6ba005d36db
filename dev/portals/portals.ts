import type { Category } from '@vrelo/core';
import { toCyrillic } from './alphabets';

export const PORTAL_IDS = [
  'miljacka',
  'neretva',
  'vrbas',
  'una',
  'drina',
  'spreca',
  'sana',
] as const;
export type PortalId = (typeof PORTAL_IDS)[number];

interface Portal {
  name: string;
  city: string;
  motto: string;
  colour: string;
  script: 'latin' | 'cyrillic';
  /** Where a reader of the feed can learn an article's section. */
  sectionsIn: 'url' | 'tags';
  sections: Record<Category, string>;
}

const SECTIONS = {
  politics: 'Politika',
  bih: 'Društvo',
  world: 'Svijet',
  sport: 'Sport',
  entertainment: 'Kultura',
  crime: 'Crna hronika',
  economy: 'Ekonomija',
  other: 'Lifestyle',
};

export const PORTALS: Record<PortalId, Portal> = {
  miljacka: {
    name: 'Miljacka',
    city: 'Sarajevo',
    motto: 'Vijesti koje teku kroz grad',
    colour: '#0E7490',
    script: 'latin',
    sectionsIn: 'url',
    sections: { ...SECTIONS, economy: 'Biznis' },
  },
  neretva: {
    name: 'Neretva',
    city: 'Mostar',
    motto: 'Hercegovina iz prve ruke',
    colour: '#15803D',
    script: 'latin',
    sectionsIn: 'tags',
    sections: SECTIONS,
  },
  vrbas: {
    name: 'Vrbas info',
    city: 'Banja Luka',
    motto: 'Brzo, tačno, s obje obale',
    colour: '#4338CA',
    script: 'latin',
    sectionsIn: 'url',
    sections: { ...SECTIONS, crime: 'Hronika', entertainment: 'Scena' },
  },
  una: {
    name: 'Una press',
    city: 'Bihać',
    motto: 'Glas Krajine',
    colour: '#C2410C',
    script: 'latin',
    sectionsIn: 'tags',
    sections: { ...SECTIONS, entertainment: 'Showbiz' },
  },
  drina: {
    name: 'Дрина данас',
    city: 'Zvornik',
    motto: 'Вијести с извора',
    colour: '#9F1239',
    script: 'cyrillic',
    sectionsIn: 'tags',
    sections: { ...SECTIONS, crime: 'Hronika', economy: 'Privreda', other: 'Zanimljivosti' },
  },
  spreca: {
    name: 'Spreča 24',
    city: 'Tuzla',
    motto: 'Cijeli dan uz vas',
    colour: '#A21CAF',
    script: 'latin',
    sectionsIn: 'url',
    // Like most real portals, it has no politics section.
    sections: { ...SECTIONS, politics: 'Vijesti', bih: 'Vijesti' },
  },
  sana: {
    name: 'Sana portal',
    city: 'Prijedor',
    motto: 'Mirno i pouzdano',
    colour: '#854D0E',
    script: 'latin',
    sectionsIn: 'url',
    sections: SECTIONS,
  },
};

export function inScriptOf(id: PortalId, latinText: string): string {
  return PORTALS[id].script === 'cyrillic' ? toCyrillic(latinText) : latinText;
}
