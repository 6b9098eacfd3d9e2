import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  ticket: undefined;
  history: undefined;
  rules: undefined;
  settings: undefined;
};

export type RootRoutes = {
  tabs: NavigatorScreenParams<TabRoutes>;
  sessionDetail: { sessionId: string };
  /** A null `ruleId` creates a rule. */
  ruleEditor: { ruleId: string | null };
  reminders: undefined;
  automation: undefined;
  about: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
