import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import type { TabParams } from '@/services/routes';
import { fonts, shadows } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { HomeScreen } from './screens/HomeScreen';
import { ItemsScreen } from './screens/ItemsScreen';
import { LoansScreen } from './screens/LoansScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabParams>();

const barHeight = 56;
const icons = {
  Home: 'home',
  Loans: 'swap-horizontal',
  Items: 'cube',
  Settings: 'settings',
} as const;

export function Tabs() {
  const { muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        title: name,
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarInactiveTintColor: muted,
        // The bar has room for one short line, so its labels stay as they do on iOS.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.strong,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: barHeight + bottom, borderTopWidth: 0, ...shadows.card },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={icons[name]} size={24} color="brand" />
          ) : (
            <Icon name={`${icons[name]}-outline`} size={24} color="muted" />
          ),
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Loans" component={LoansScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
