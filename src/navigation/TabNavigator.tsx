import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useStyles, useTheme, type IconName } from '../components';
import { StackNavigator } from './StackNavigator';
import { createStyles, TAB_BAR_HEIGHT } from './styles/TabNavigator.styles';
import type { TabName, TabParamList, TabScreenName } from './types';
import { useReminderPresses } from './useReminderPresses';
import { useSchedules } from './useSchedules';

interface TabDefinition {
  name: TabName;
  firstScreen: TabScreenName;
  icon: IconName;
  labelKey: ParseKeys;
}

const TABS: TabDefinition[] = [
  {
    name: 'UniversesTab',
    firstScreen: 'Universes',
    icon: 'orbit',
    labelKey: 'shell.tabs.universes',
  },
  {
    name: 'SearchTab',
    firstScreen: 'Search',
    icon: 'magnify',
    labelKey: 'shell.tabs.search',
  },
  {
    name: 'AutomationsTab',
    firstScreen: 'Automations',
    icon: 'lightning-bolt-outline',
    labelKey: 'shell.tabs.automations',
  },
  {
    name: 'SettingsTab',
    firstScreen: 'Settings',
    icon: 'cog-outline',
    labelKey: 'shell.tabs.settings',
  },
];

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabIcon(name: IconName, isFocused: boolean): ReactElement {
  return (
    <Icon
      name={name}
      size={24}
      color={isFocused ? 'primary' : 'textSecondary'}
    />
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useReminderPresses();
  useSchedules();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryStrong,
        tabBarInactiveTintColor: colors.textSecondary,
        // Four labels share one row of fixed height, so larger text would be cut.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      {TABS.map(({ name, firstScreen, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarIcon: ({ focused }) => renderTabIcon(icon, focused),
          }}
        >
          {() => <StackNavigator id={name} initialRouteName={firstScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
