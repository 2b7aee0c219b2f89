import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Athletes: undefined;
  Team: undefined;
  Mat: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AthleteDetail: { athleteId: string };
  AthleteForm: { athleteId?: string };
  RosterImport: undefined;
  MatConnection: undefined;
  ManualSession: { sessionId: string };
  SmartSession: { sessionId: string };
  SessionResult: { sessionId: string };
  SmartReport: { sessionId: string };
  TeamTestSetup: { team: string | null };
  TeamTest: { teamTestId: string };
  TeamTestSummary: { teamTestId: string };
  VerifyEmail: undefined;
  Reauthenticate: undefined;
  DeleteAccount: undefined;
  PendingUploads: undefined;
  Conflicts: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

// Types `useNavigation()` in components and hooks, which do not import from `app/`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
