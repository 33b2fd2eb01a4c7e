import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Trigger } from '../models/automations/automation';
import type { FreeLimitViolation } from '../models/errors';
import type { FieldValues } from '../models/fields';
import type { GraphDepth } from '../models/graph';
import type { LinkSource } from '../models/links';

export interface NewObjectParams {
  universeId: string;
  typeId: string;
  /** The list, board or other container that receives the new object. */
  containerId?: string;
  title?: string;
  fields?: FieldValues;
  linkSource?: LinkSource;
}

/** The screens that show the tab bar. */
export type TabStackParamList = {
  Universes: undefined;
  UniverseHome: { universeId: string };
  ObjectList: { universeId: string; typeId: string };
  Templates: undefined;
  TemplatePreview: { templateId: string };
  Search: { universeId?: string; typeId?: string } | undefined;
  Automations: undefined;
  /** A new `scrollResetKey` returns the screen to its top. */
  Settings: { scrollResetKey: string } | undefined;
  Trash: undefined;
  Tutorials: undefined;
  Conflicts: undefined;
  Rejections: undefined;
  /** `universeId` is the initial destination. */
  Import: { universeId: string } | undefined;
  Export: undefined;
  Restore: undefined;
};

/** The screens that cover the tab bar. */
export type FullScreenParamList = {
  /** `stepId` opens that step's form. `universeId` starts a new automation. */
  AutomationEditor: { stepId?: string } & (
    | { automationId: string }
    | { universeId: string; trigger?: Trigger }
  );
  AutomationRuns: { automationId: string };
  /** `calendarId` is the target to offer while none is chosen. */
  CalendarImport: { calendarId?: string } | undefined;
  Graph: { objectId: string; depth?: GraphDepth };
  /** `conflictId` opens History at that snapshot. */
  ObjectEditor:
    | { objectId: string; conflictId?: string }
    | { newObject: NewObjectParams };
  Shortcuts: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  SignInLink: { linkToken: string };
  TimelogTotals: { universeId: string };
  TutorialPlayer: { tutorialId: string };
  TypeEditor: { universeId: string; typeId?: string };
  Upgrade: { violation?: FreeLimitViolation } | undefined;
};

export type TabName =
  | 'UniversesTab'
  | 'SearchTab'
  | 'AutomationsTab'
  | 'SettingsTab';

/** The tab whose stack holds each screen. */
export const TAB_BY_SCREEN: Record<TabScreenName, TabName> = {
  Universes: 'UniversesTab',
  UniverseHome: 'UniversesTab',
  ObjectList: 'UniversesTab',
  Templates: 'UniversesTab',
  TemplatePreview: 'UniversesTab',
  Search: 'SearchTab',
  Automations: 'AutomationsTab',
  Settings: 'SettingsTab',
  Trash: 'SettingsTab',
  Tutorials: 'SettingsTab',
  Conflicts: 'SettingsTab',
  Rejections: 'SettingsTab',
  Import: 'SettingsTab',
  Export: 'SettingsTab',
  Restore: 'SettingsTab',
};

export const ROOT_STACK_ID = 'RootStack';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootStackParamList = FullScreenParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenParamList = TabStackParamList & FullScreenParamList;
export type ScreenName = keyof ScreenParamList;
export type TabScreenName = keyof TabStackParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParamList,
  Name
>;

/** A screen name and its params, which may be omitted if the screen requires none. */
export type ScreenArguments = {
  [Name in ScreenName]: undefined extends ScreenParamList[Name]
    ? [name: Name, params?: ScreenParamList[Name]]
    : [name: Name, params: ScreenParamList[Name]];
}[ScreenName];

export function isTabScreen(name: string): name is TabScreenName {
  return name in TAB_BY_SCREEN;
}
