import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { Platform, View, type TextProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { colours, sizes, textStyles } from '@/constants/theme';
import { Icon } from '@/src/components/Icon';
import { Txt } from '@/src/components/Txt';
import { HomeScreen } from '@/src/screens/home/HomeScreen';
import { deferredScreen } from '@/src/screens/loadDeferred';
import type { TabRoutes } from '@/src/screens/routes';

// Off by default on the web, where the Tab key would then walk through the tabs that are not showing.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const WordListsScreen = deferredScreen('WordListsScreen');
const SettingsScreen = deferredScreen('SettingsScreen');

function tab(
  title: string,
  icon: 'home' | 'list' | 'settings',
  onLabelLayout?: TextProps['onLayout'],
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <Icon name={focused ? icon : `${icon}-outline`} colour={color} />,
    tabBarLabel: ({ color }) => (
      <Txt variant="tab" centred colour={color} maxFontSizeMultiplier={2} onLayout={onLabelLayout}>
        {title}
      </Txt>
    ),
  };
}

function tabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View role="navigation">
      <BottomTabBar {...props} />
    </View>
  );
}

export function Tabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The bar has a set height, which follows its longest label as text grows and wraps.
  const [labelHeight, setLabelHeight] = useState<number>(textStyles.tab.lineHeight);
  const followLabel: TextProps['onLayout'] = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setLabelHeight(layout.height);
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.text,
        tabBarInactiveTintColor: colours.softText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.tabBar + labelHeight + bottom, borderColor: colours.line, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('Home', 'home')} />
      <Tab.Screen
        name="WordLists"
        component={WordListsScreen}
        options={tab('Word Lists', 'list', followLabel)}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab('Settings', 'settings')} />
    </Tab.Navigator>
  );
}
