import { useNavigation } from '@react-navigation/native';

import { ActionButton, LoadingRows, MessageView, Pictogram } from '@/components/ui';
import { useIsFirstSync } from '@/hooks/athletes/use-is-first-sync';

export function EmptyRoster() {
  const navigation = useNavigation();
  const isFirstSync = useIsFirstSync();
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
