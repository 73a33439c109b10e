import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { palette, typeScale } from '../theme';
import { nightTabs } from './routes/night';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = {
  Home: 'home',
  Events: 'calendar',
  Shop: 'fast-food',
  Discover: 'compass',
  Account: 'person',
} as const;
const BAR_HEIGHT = 56;

export function Tabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: palette.meta,
        tabBarStyle: { backgroundColor: palette.card, height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontSize: typeScale.small.fontSize, lineHeight: 16 },
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
            size={24}
            colour={color}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={nightTabs.Home} />
      <Tab.Screen name="Events" component={nightTabs.Events} />
      <Tab.Screen name="Shop" component={ShopScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
