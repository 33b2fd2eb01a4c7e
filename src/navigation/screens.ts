import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AutomationEditorScreen } from '../screens/AutomationEditor/AutomationEditorScreen';
import { AutomationRunsScreen } from '../screens/AutomationRuns/AutomationRunsScreen';
import { AutomationsScreen } from '../screens/Automations/AutomationsScreen';
import { CalendarImportScreen } from '../screens/CalendarImport/CalendarImportScreen';
import { ConflictsScreen } from '../screens/Conflicts/ConflictsScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { GraphScreen } from '../screens/Graph/GraphScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ObjectEditorScreen } from '../screens/ObjectEditor/ObjectEditorScreen';
import { ObjectListScreen } from '../screens/ObjectList/ObjectListScreen';
import { RejectionsScreen } from '../screens/Rejections/RejectionsScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShortcutsScreen } from '../screens/Shortcuts/ShortcutsScreen';
import { SignInCodeScreen } from '../screens/SignIn/SignInCodeScreen';
import { SignInLinkScreen } from '../screens/SignIn/SignInLinkScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TemplatePreviewScreen } from '../screens/Templates/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/Templates/TemplatesScreen';
import { TimelogTotalsScreen } from '../screens/TimelogTotals/TimelogTotalsScreen';
import { TrashScreen } from '../screens/Trash/TrashScreen';
import { TutorialPlayerScreen } from '../screens/TutorialPlayer/TutorialPlayerScreen';
import { TutorialsScreen } from '../screens/Tutorials/TutorialsScreen';
import { TypeEditorScreen } from '../screens/TypeEditor/TypeEditorScreen';
import { UniverseHomeScreen } from '../screens/UniverseHome/UniverseHomeScreen';
import { UniversesScreen } from '../screens/Universes/UniversesScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import type { ScreenName, ScreenProps } from './types';

type ScreenRegistry = {
  [Name in ScreenName]?: {
    /** Metro inlines imports, so the screen's modules load on the first call. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** From iOS 26 a swipe anywhere goes back by default, which would take drags from a canvas. */
const CANVAS_OPTIONS = { fullScreenGestureEnabled: false };

export const screens: ScreenRegistry = {
  AutomationEditor: { getComponent: () => AutomationEditorScreen },
  AutomationRuns: { getComponent: () => AutomationRunsScreen },
  Automations: { getComponent: () => AutomationsScreen },
  CalendarImport: { getComponent: () => CalendarImportScreen },
  Conflicts: { getComponent: () => ConflictsScreen },
  Export: { getComponent: () => ExportScreen },
  Graph: { getComponent: () => GraphScreen, options: CANVAS_OPTIONS },
  Import: { getComponent: () => ImportScreen },
  ObjectEditor: {
    getComponent: () => ObjectEditorScreen,
    options: CANVAS_OPTIONS,
  },
  ObjectList: { getComponent: () => ObjectListScreen },
  Rejections: { getComponent: () => RejectionsScreen },
  Restore: { getComponent: () => RestoreScreen },
  Search: { getComponent: () => SearchScreen },
  Settings: { getComponent: () => SettingsScreen },
  Shortcuts: { getComponent: () => ShortcutsScreen },
  SignIn: {
    getComponent: () => SignInScreen,
    options: { animation: 'slide_from_bottom' },
  },
  SignInCode: { getComponent: () => SignInCodeScreen },
  SignInLink: { getComponent: () => SignInLinkScreen },
  TemplatePreview: { getComponent: () => TemplatePreviewScreen },
  Templates: { getComponent: () => TemplatesScreen },
  TimelogTotals: { getComponent: () => TimelogTotalsScreen },
  Trash: { getComponent: () => TrashScreen },
  TutorialPlayer: {
    getComponent: () => TutorialPlayerScreen,
    options: { ...CANVAS_OPTIONS, animation: 'slide_from_bottom' },
  },
  Tutorials: { getComponent: () => TutorialsScreen },
  TypeEditor: { getComponent: () => TypeEditorScreen },
  UniverseHome: { getComponent: () => UniverseHomeScreen },
  Universes: { getComponent: () => UniversesScreen },
  Upgrade: {
    getComponent: () => UpgradeScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
