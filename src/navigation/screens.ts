import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AutomationsScreen } from '../screens/Automations/AutomationsScreen';
import { ObjectEditorScreen } from '../screens/ObjectEditor/ObjectEditorScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { UniversesScreen } from '../screens/Universes/UniversesScreen';
import type { ScreenName, ScreenProps } from './types';

type ScreenRegistry = {
  [Name in ScreenName]?: {
    /** Metro inlines imports, so the screen's modules load on the first call. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export const screens: ScreenRegistry = {
  Automations: { getComponent: () => AutomationsScreen },
  ObjectEditor: { getComponent: () => ObjectEditorScreen },
  Search: { getComponent: () => SearchScreen },
  Settings: { getComponent: () => SettingsScreen },
  Universes: { getComponent: () => UniversesScreen },
};
