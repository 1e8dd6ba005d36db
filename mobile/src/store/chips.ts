import { CATEGORIES, toLatin, type Category, type Source } from '@vrelo/core';
import * as z from 'zod';
import { create } from 'zustand';
import { validItemsOf } from '@/api/schemas';
import { deviceRecord, keepOnDevice } from './deviceRecord';
import { setPreferences, usePreferences } from './preferences';

export const MAX_OWN_CHIPS = 10;

export const ownChipSchema = z.templateLiteral([z.enum(['search', 'source']), '/', z.string()]);
/** A pinned search or portal: its kind, then the query or the source's id. */
export type OwnChip = z.infer<typeof ownChipSchema>;
export type Chip = Category | OwnChip;

export const isCategory = (chip: Chip): chip is Category => CATEGORIES.some((it) => it === chip);

const pinSchema = z.object({
  chip: ownChipSchema,
  /** Stored, so that a disabled portal's chip still has one. */
  name: z.string(),
  /** Among all chips, from 0. */
  place: z.int().min(0),
});
type Pin = z.infer<typeof pinSchema>;
export type NamedChip = Omit<Pin, 'place'>;

export const searchChip = (query: string): NamedChip => ({
  chip: `search/${query}`,
  name: query.charAt(0).toUpperCase() + query.slice(1),
});

export const sourceChip = ({ id, name }: Pick<Source, 'id' | 'name'>): NamedChip => ({
  chip: `source/${id}`,
  name,
});

/** The same for a name in either alphabet, and with or without its marks, capitals and spaces. */
export const plainName = (name: string) =>
  toLatin(name)
    .toLowerCase()
    .normalize('NFD')
    .replace(/đ/g, 'dj')
    .replace(/[^\p{L}\p{N}]/gu, '');

export const isSameChip = (a: OwnChip, b: OwnChip) => plainName(a) === plainName(b);

const ownChipsSchema = z.object({
  /** By place. */
  pins: validItemsOf(pinSchema),
  /** Set while the chip that was last looked at is an own one. */
  last: ownChipSchema.nullable().catch(null),
});

/** Kept apart from the categories' order, which stays on the device after a sign-out. */
export const useOwnChips = create<z.infer<typeof ownChipsSchema>>(() => ({ pins: [], last: null }));

export function restoreOwnChips(): Promise<void> {
  const record = deviceRecord('ownChips', ownChipsSchema);
  return keepOnDevice(useOwnChips, record, ({ pins }, before) => pins !== before.pins);
}

export const getOwnChips = () => useOwnChips.getState().pins.map(({ chip }) => chip);

export function chipOrderOf(categoryOrder: readonly Category[], pins: readonly Pin[]): Chip[] {
  const order: Chip[] = [...categoryOrder];
  for (const { chip, place } of pins) order.splice(place, 0, chip);
  return order;
}

const getChipOrder = () =>
  chipOrderOf(usePreferences.getState().categoryOrder, useOwnChips.getState().pins);

/** An own chip that is left out is unpinned. */
export function setChipOrder(order: readonly Chip[], pins = useOwnChips.getState().pins): void {
  setPreferences({ categoryOrder: order.filter(isCategory) });
  useOwnChips.setState({
    pins: order.flatMap((chip, place) => {
      const pin = pins.find((it) => it.chip === chip);
      return pin ? { ...pin, place } : [];
    }),
  });
}

export function moveChip(chip: Chip, place: number, pins?: Pin[]): void {
  const order = getChipOrder().filter((other) => other !== chip);
  order.splice(place, 0, chip);
  setChipOrder(order, pins);
}

/** Unless it has a place, a new chip goes just before the first category. */
export function pinChip(pin: NamedChip & Partial<Pin>): 'added' | 'known' | 'full' {
  const { pins } = useOwnChips.getState();
  if (pins.some(({ chip }) => isSameChip(chip, pin.chip))) return 'known';
  if (pins.length >= MAX_OWN_CHIPS) return 'full';
  const { chip, place = getChipOrder().findIndex(isCategory) } = pin;
  moveChip(chip, place, [...pins, { ...pin, place }]);
  return 'added';
}

export function unpinChip(chip: OwnChip): Pin | undefined {
  const { pins, last } = useOwnChips.getState();
  setChipOrder(getChipOrder().filter((other) => other !== chip));
  if (last === chip) useOwnChips.setState({ last: null });
  return pins.find((pin) => pin.chip === chip);
}

export const getLastChip = (): Chip =>
  useOwnChips.getState().last ?? usePreferences.getState().lastCategory;

export function setLastChip(chip: Chip): void {
  const last = isCategory(chip) ? null : chip;
  if (isCategory(chip)) setPreferences({ lastCategory: chip });
  if (last !== useOwnChips.getState().last) useOwnChips.setState({ last });
}

export function setOnHome(category: Category, isOn: boolean): void {
  const others = usePreferences.getState().offHome.filter((other) => other !== category);
  setPreferences({ offHome: isOn ? others : [...others, category] });
}
