import { useNavigation } from '@react-navigation/native';

import { ActionButton, LoadingRows, MessageView, Pictogram } from '@/components/ui';
import { useSyncStatus } from '@/context/sync-context';

export function EmptyRoster() {
  const navigation = useNavigation();
  // On a new device, the account's athletes may still be downloading.
  const isFirstSync = useSyncStatus(
    ({ isSyncing, lastSyncedAt, failure }) =>
      isSyncing && lastSyncedAt === null && failure === null,
  );
  if (isFirstSync) return <LoadingRows rowCount={6} />;

  return (
    <MessageView
      illustration={<Pictogram gesture="CMJ" />}
      title="Add your first athlete"
      message="A name and body mass are all you need to measure a first jump."
      action={{
        label: 'Add athlete',
        icon: 'add',
        onPress: () => navigation.navigate('AthleteForm', {}),
      }}
    >
      <ActionButton
        variant="outlined"
        icon="document-text-outline"
        label="Import a roster"
        onPress={() => navigation.navigate('RosterImport')}
      />
      <ActionButton
        variant="text"
        icon="bluetooth"
        label="Connect a mat"
        onPress={() => navigation.navigate('Tabs', { screen: 'Mat' })}
      />
    </MessageView>
  );
}
