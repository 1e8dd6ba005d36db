import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DataSaverOffer } from '@/components/navigation/DataSaverOffer';
import { guardScreen } from '@/components/navigation/ScreenGuard';
import type { TabRoutes } from '@/hooks/navigation';
import { Icon } from '@/components/ui/Icon';
import { useColours } from '@/hooks/theme';
import { useAccount } from '@/store/account';
import { COLUMN_WIDTH, TAB_BAR_HEIGHT, TAB_LABEL } from '@/theme/tokens';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { HomeScreen } from './screens/HomeScreen';
import { SavedScreen } from './screens/SavedScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Home: { chosen: 'newspaper', other: 'newspaper-outline' },
  Categories: { chosen: 'grid', other: 'grid-outline' },
  Search: { chosen: 'search', other: 'search-outline' },
  Saved: { chosen: 'bookmark', other: 'bookmark-outline' },
  Settings: { chosen: 'settings', other: 'settings-outline' },
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const reader = useAccount(({ signOutCount }) => String(signOutCount));

  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      tabBar={(props) => (
        <>
          <DataSaverOffer />
          <View role="navigation">
            <BottomTabBar {...props} />
          </View>
        </>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TAB_LABEL,
        // As in the system's own tab bars, where larger labels would be cut short.
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right, (width - COLUMN_WIDTH) / 2),
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS[name][focused ? 'chosen' : 'other']}
            size={24}
            tone={focused ? 'accent' : 'muted'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Categories" component={CategoriesScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} navigationKey={reader} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
