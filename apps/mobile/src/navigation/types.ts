import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, PropsWithChildren } from 'react';

import type { SsoOffer } from '../organization/sso/authorization';
import type { AssistantParamList } from './assistantRoutes';
import type { BillingParamList } from './billingRoutes';
import type { CallsParamList } from './callsRoutes';
import type { DictationParamList } from './dictationRoutes';
import type { FilesParamList } from './filesRoutes';
import type { HealthcareParamList } from './healthcareRoutes';
import type { HistoryParamList } from './historyRoutes';
import type { MessagesParamList } from './messagesRoutes';
import type { OrganizationParamList } from './organizationRoutes';
import type { RoomsParamList } from './roomsRoutes';
import type { SettingsParamList } from './settingsRoutes';
import type { TranslationParamList } from './translationRoutes';
import type { VoiceParamList } from './voiceRoutes';

export type TabParamList = {
  Home: undefined;
  Calls: undefined;
  Messages: undefined;
  Assistant: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  SignInSso: SsoOffer & { email: string };
  FirstPlan: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AssistantParamList &
  BillingParamList &
  CallsParamList &
  DictationParamList &
  FilesParamList &
  HealthcareParamList &
  HistoryParamList &
  MessagesParamList &
  OrganizationParamList &
  RoomsParamList &
  SettingsParamList &
  TranslationParamList &
  VoiceParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export interface StackRoute<Name extends keyof RootStackParamList> {
  component: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

export interface TabRoute {
  name: keyof TabParamList;
  component: ComponentType;
  icon: LucideIcon;
  labelKey: ParseKeys;
  useBadgeCount?: () => number;
}

/** What one feature adds to the signed-in app. Screens draw their own header. */
export interface FeatureRoutes<ParamList> {
  screens: { [Name in keyof ParamList & keyof RootStackParamList]: StackRoute<Name> };
  tab?: TabRoute;
  /** Wraps the navigator while an account is signed in: listeners, shared state, overlays. */
  Provider?: ComponentType<PropsWithChildren>;
}

declare global {
  // React Navigation types `useNavigation()` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
