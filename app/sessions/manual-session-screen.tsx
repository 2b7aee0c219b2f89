import { useCallback, useState } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { GestureSheet, type GestureSheetMode } from '@/components/recording/gesture-sheet';
import { ManualSessionBody } from '@/components/recording/manual-session-body';
import { RecordingLoader } from '@/components/recording/recording-loader';
import { SessionLayout } from '@/components/recording/session-layout';
import { ActionButton } from '@/components/ui';
import { useSessionRecorder } from '@/hooks/recording/use-session-recorder';
import type { Recording } from '@/lib/database/recordings';

const TITLE = 'Manual session';

export function ManualSessionScreen({ route }: StackScreenProps<'ManualSession'>) {
  return (
    <RecordingLoader title={TITLE} sessionId={route.params.sessionId}>
      {(recording) => <ManualSession key={recording.session.id} recording={recording} />}
    </RecordingLoader>
  );
}

function ManualSession({ recording }: { recording: Recording }) {
  const { recorder, exit, subtitle } = useSessionRecorder(recording);
  const [sheetMode, setSheetMode] = useState<GestureSheetMode | null>(null);
  const editGesture = useCallback(() => setSheetMode('edit'), []);

  return (
    <>
      <SessionLayout
        title={TITLE}
        subtitle={subtitle}
        recorder={recorder}
        exit={exit}
        isScrollable={false}
        actions={
          <>
            <ActionButton
              variant="outlined"
              icon="add"
              label="New gesture"
              onPress={() => setSheetMode('new')}
            />
            <ActionButton
              icon="checkmark"
              label="End session"
              isBusy={exit.isEnding}
              onPress={() => exit.end('completed')}
            />
          </>
        }
      >
        <ManualSessionBody recorder={recorder} onEditGesture={editGesture} />
      </SessionLayout>
      {sheetMode && (
        <GestureSheet mode={sheetMode} recorder={recorder} onClose={() => setSheetMode(null)} />
      )}
    </>
  );
}
