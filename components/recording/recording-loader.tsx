import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErrorView, LoadingRows, ScreenLayout, StackHeader } from '@/components/ui';
import { useCloseWhenRemoved } from '@/hooks/use-close-when-removed';
import { useRecording } from '@/hooks/use-recording';
import type { Recording } from '@/lib/database/recordings';

type RecordingLoaderProps = {
  title: string;
  sessionId: string;
  children: (recording: Recording) => ReactNode;
};

export function RecordingLoader({ title, sessionId, children }: RecordingLoaderProps) {
  const navigation = useNavigation();
  const { data: recording, isError, refetch } = useRecording(sessionId);
  useCloseWhenRemoved(recording === null, 'This session was ended or deleted on another device.');

  if (recording) return children(recording);
  return (
    <ScreenLayout header={<StackHeader title={title} onBack={navigation.goBack} />}>
      {isError ? <ErrorView onRetry={() => void refetch()} /> : <LoadingRows rowHeight={104} />}
    </ScreenLayout>
  );
}
