import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import {
  chipOrderOf,
  getLastChip,
  isCategory,
  isSameChip,
  MAX_OWN_CHIPS,
  pinChip,
  searchChip,
  sourceChip,
  unpinChip,
  useOwnChips,
  type Chip,
  type OwnChip,
} from '@/store/chips';
import { usePreferences } from '@/store/preferences';
import { offerUndo, showToast } from '@/store/toast';
import { useRootNavigation, type TabRoutes } from './navigation';
import { useSource } from './sources';

/** Changing the address redraws the navigators, so it waits until the new page is on screen. */
const ADDRESS_DELAY_MS = 250;

const t = i18n.getFixedT(null, 'categories');

export function useChipOrder(): Chip[] {
  const categoryOrder = usePreferences((preferences) => preferences.categoryOrder);
  const pins = useOwnChips((state) => state.pins);
  return useMemo(() => chipOrderOf(categoryOrder, pins), [categoryOrder, pins]);
}

/** The chip on show: the one that a link names, or else the reader's last. */
export function useChosenChip(order: readonly Chip[]): [Chip, (chip: Chip) => void] {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Categories'>>();
  const address = useRoute<RouteProp<TabRoutes, 'Categories'>>().params?.category;
  const linked = order.find((chip) => chip.toLowerCase() === address?.toLowerCase());
  const [chosen, choose] = useState(() => linked ?? getLastChip());

  const [followedAddress, setFollowedAddress] = useState(address);
  if (address !== followedAddress) {
    setFollowedAddress(address);
    if (linked) choose(linked);
  }
  if (!order.includes(chosen)) choose(usePreferences.getState().lastCategory);

  useEffect(() => {
    // Only a browser shows the address, and no other device has an own chip. Otherwise a followed
    // link is forgotten, so that it works a second time.
    const category = Platform.OS === 'web' && isCategory(chosen) ? chosen : undefined;
    if (address === category) return;
    const timer = setTimeout(() => navigation.setParams({ category }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [address, chosen, navigation]);

  return [chosen, choose];
}

export function removeOwnChip(chip: OwnChip): void {
  const pin = unpinChip(chip);
  if (pin) offerUndo(t('own.removed', { name: pin.name }), () => pinChip(pin));
}

/** Pins a search or a portal from another screen, and says in a toast what came of it. */
export function useOwnChip(subject: { query: string } | { sourceId: string }) {
  const navigation = useRootNavigation();
  const id = 'sourceId' in subject ? subject.sourceId : '';
  const source = useSource(id) ?? { id, name: id };
  const { chip, name } = 'query' in subject ? searchChip(subject.query) : sourceChip(source);
  const pinned = useOwnChips(({ pins }) => pins.find((pin) => isSameChip(pin.chip, chip))?.chip);

  function pin() {
    const outcome = pinChip({ chip, name });
    const message = t(`own.${outcome}`, { name, total: MAX_OWN_CHIPS });
    const open = () =>
      navigation.navigate('Tabs', { screen: 'Categories', params: { category: chip } });
    const edit = () => navigation.navigate('CategoryOrder');
    showToast(
      outcome === 'full'
        ? { message, tone: 'failure', action: { label: t('own.edit'), onPress: edit } }
        : { message, action: { label: t('own.open'), onPress: open } },
    );
  }

  return { isPinned: pinned !== undefined, pin, unpin: () => removeOwnChip(pinned ?? chip) };
}
