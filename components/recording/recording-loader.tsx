import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/ui';
import { useRecording } from '@/hooks/recording/use-recording';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import type { Recording } from '@/lib/database/recordings';

type RecordingLoaderProps = {
  title: string;
  sessionId: string;
  children: (recording: Recording) => ReactNode;
};

export function RecordingLoader({ title, sessionId, children }: RecordingLoaderProps) {
  const { data: recording, isError, refetch } = useRecording(sessionId);
  useCloseWithToast(
    recording === null,
    'caution',
    'This session was ended or deleted on another device.',
  );

  if (recording) return children(recording);
  return <LoadingScreen title={title} isError={isError} onRetry={refetch} rowHeight={104} />;
}
