import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MatGate } from '@/components/mat/mat-gate';
import { LeaveSessionSheet } from '@/components/recording/leave-session-sheet';
import { RecordingControls } from '@/components/recording/recording-controls';
import { ActionBar, ScreenLayout, StackHeader } from '@/components/ui';
import { useIsMatBlocked } from '@/context/mat-context';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import type { SessionExit } from '@/hooks/use-session-exit';
import type { Recording } from '@/lib/database/recordings';
import type { Recorder } from '@/lib/recording/recorder';

type SessionLayoutProps = {
  title: string;
  recording: Recording;
  recorder: Recorder;
  exit: SessionExit;
  /** The buttons of the action bar. */
  actions: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

export function SessionLayout({
  title,
  recording: { athleteName, session },
  recorder,
  exit,
  actions,
  isScrollable = true,
  children,
}: SessionLayoutProps) {
  const navigation = useNavigation();
  const isBlocked = useIsMatBlocked();
  const isSplit = useLayout() === 'split';
  const mass = useFormatter().formatBodyMeasure(session.massKgAtTest);

  return (
    <>
      <ScreenLayout
        width={isSplit ? 'full' : 'content'}
        isScrollable={isScrollable || isBlocked}
        header={
          <StackHeader
            title={title}
            subtitle={`${athleteName} · ${mass} kg`}
            onBack={navigation.goBack}
            actions={!isBlocked && <RecordingControls recorder={recorder} />}
          />
        }
        actionBar={!isBlocked && <ActionBar>{actions}</ActionBar>}
      >
        <MatGate>{children}</MatGate>
      </ScreenLayout>
      {exit.isAsking && <LeaveSessionSheet recorder={recorder} exit={exit} />}
    </>
  );
}
