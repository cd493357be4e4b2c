import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../components/FloatingTabBar';
import {
  ChartColumnIcon,
  LibraryIcon,
  SettingsIcon,
  type Icon,
} from '../components/icons';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

function createTabOptions(
  title: string,
  TabIcon: Icon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={createTabOptions(t('library.title'), LibraryIcon)}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions(t('progress.title'), ChartColumnIcon)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), SettingsIcon)}
      />
    </Tab.Navigator>
  );
}
