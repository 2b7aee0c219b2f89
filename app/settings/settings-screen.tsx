import { ExportSection } from '@/components/export/export-section';
import { AccountSection } from '@/components/settings/account-section';
import { PreferencesSection } from '@/components/settings/preferences-section';
import { BackupSection } from '@/components/sync/backup-section';
import { AppText, ScreenLayout, TabHeader } from '@/components/ui';
import { useAccount } from '@/context/auth-context';
import { useServices } from '@/context/services-context';

export function SettingsScreen() {
  const { assessor } = useAccount();
  const { appVersion } = useServices();

  return (
    <ScreenLayout
      header={
        <TabHeader title="Settings" subtitle={`${assessor.displayName} · ${assessor.email}`} />
      }
    >
      <PreferencesSection />
      <BackupSection />
      <ExportSection />
      <AccountSection />
      <AppText variant="footnote" color="textTertiary" align="center">
        Saltus {appVersion}
      </AppText>
    </ScreenLayout>
  );
}
