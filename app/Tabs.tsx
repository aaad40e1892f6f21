import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes, textStyles } from '@/constants/theme';
import { Icon } from '@/src/components/Icon';
import { HomeScreen } from '@/src/screens/home/HomeScreen';
import { deferredScreen } from '@/src/screens/loadDeferred';
import type { TabRoutes } from '@/src/screens/routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const WordListsScreen = deferredScreen('WordListsScreen');
const SettingsScreen = deferredScreen('SettingsScreen');

function tab(title: string, icon: 'home' | 'list' | 'settings'): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => <Icon name={focused ? icon : `${icon}-outline`} colour={color} />,
  };
}

export function Tabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.text,
        tabBarInactiveTintColor: colours.softText,
        tabBarLabelStyle: textStyles.tab,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.tabBar + bottom, borderColor: colours.line, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('Home', 'home')} />
      <Tab.Screen name="WordLists" component={WordListsScreen} options={tab('Word Lists', 'list')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab('Settings', 'settings')} />
    </Tab.Navigator>
  );
}
