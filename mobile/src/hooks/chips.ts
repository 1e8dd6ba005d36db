import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { categorySchema, type Category } from '@vrelo/core';
import { useEffect, useState } from 'react';
import type { TabRoutes } from './navigation';
import { setPreferences, usePreferences } from '@/store/preferences';

/** Changing the address redraws the navigators, so it waits until the new page is on screen. */
const ADDRESS_DELAY_MS = 250;

/** The category on show: the one that a link names, or else the reader's last. */
export function useChosenCategory(): [Category, (category: Category) => void] {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Categories'>>();
  const address = useRoute<RouteProp<TabRoutes, 'Categories'>>().params?.category;
  const linked = categorySchema.safeParse(address?.toLowerCase()).data;
  const [chosen, choose] = useState(() => linked ?? usePreferences.getState().lastCategory);

  const [followedAddress, setFollowedAddress] = useState(address);
  if (address !== followedAddress) {
    setFollowedAddress(address);
    if (linked) choose(linked);
  }

  useEffect(() => setPreferences({ lastCategory: chosen }), [chosen]);

  useEffect(() => {
    if (address === chosen) return;
    const timer = setTimeout(() => navigation.setParams({ category: chosen }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [address, chosen, navigation]);

  return [chosen, choose];
}
