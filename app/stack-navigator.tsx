import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AthleteDetailScreen } from '@/app/athletes/athlete-detail-screen';
import { AthleteFormScreen } from '@/app/athletes/athlete-form-screen';
import { ReauthenticateScreen } from '@/app/auth/reauthenticate-screen';
import { VerifyEmailScreen } from '@/app/auth/verify-email-screen';
import { MatConnectionScreen } from '@/app/mat/mat-connection-screen';
import { renderRecoveryBoundary } from '@/app/recovery-boundary';
import { SmartReportScreen } from '@/app/reports/smart-report-screen';
import type { StackParams } from '@/app/routes';
import { ManualSessionScreen } from '@/app/sessions/manual-session-screen';
import { SessionResultScreen } from '@/app/sessions/session-result-screen';
import { SmartSessionScreen } from '@/app/sessions/smart-session-screen';
import { ConflictsScreen } from '@/app/settings/conflicts-screen';
import { DeleteAccountScreen } from '@/app/settings/delete-account-screen';
import { PendingUploadsScreen } from '@/app/settings/pending-uploads-screen';
import { TabNavigator } from '@/app/tab-navigator';
import { TeamTestScreen } from '@/app/team/team-test-screen';
import { TeamTestSetupScreen } from '@/app/team/team-test-setup-screen';
import { TeamTestSummaryScreen } from '@/app/team/team-test-summary-screen';

const Stack = createNativeStackNavigator<StackParams>();

/** Keeps the encoding tables and the workbook reader off the start-up path. */
function loadRosterImportScreen() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent is synchronous.
  return require('@/app/athletes/roster-import-screen').RosterImportScreen;
}

/** The screens of a signed-in assessor. */
export function StackNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={renderRecoveryBoundary}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AthleteDetail" component={AthleteDetailScreen} />
      <Stack.Screen name="AthleteForm" component={AthleteFormScreen} />
      <Stack.Screen name="RosterImport" getComponent={loadRosterImportScreen} />
      <Stack.Screen name="MatConnection" component={MatConnectionScreen} />
      <Stack.Screen name="ManualSession" component={ManualSessionScreen} />
      <Stack.Screen name="SmartSession" component={SmartSessionScreen} />
      <Stack.Screen name="SessionResult" component={SessionResultScreen} />
      <Stack.Screen name="SmartReport" component={SmartReportScreen} />
      <Stack.Screen name="TeamTestSetup" component={TeamTestSetupScreen} />
      <Stack.Screen name="TeamTest" component={TeamTestScreen} />
      <Stack.Screen name="TeamTestSummary" component={TeamTestSummaryScreen} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="PendingUploads" component={PendingUploadsScreen} />
      <Stack.Screen name="Conflicts" component={ConflictsScreen} />
    </Stack.Navigator>
  );
}
