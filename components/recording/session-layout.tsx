import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MatGate } from '@/components/mat/mat-gate';
import { LeaveSessionSheet, type LeaveTexts } from '@/components/recording/leave-session-sheet';
import { RecordingControls } from '@/components/recording/recording-controls';
import { ActionBar, ScreenLayout, StackHeader } from '@/components/ui';
import { useIsMatBlocked } from '@/context/mat-context';
import type { SessionExit } from '@/hooks/recording/use-session-exit';
import { useLayout } from '@/hooks/use-layout';
import type { Recorder } from '@/lib/recording/recorder';

type SessionLayoutProps = {
  title: string;
  subtitle: string;
  recorder: Recorder;
  exit: SessionExit;
  leaveTexts?: LeaveTexts;
  /** The buttons of the action bar. */
  actions: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

export function SessionLayout({
  title,
  subtitle,
  recorder,
  exit,
  leaveTexts,
  actions,
  isScrollable = true,
  children,
}: SessionLayoutProps) {
  const navigation = useNavigation();
  const isBlocked = useIsMatBlocked();
  const isSplit = useLayout() === 'split';

  return (
    <>
      <ScreenLayout
        width={isSplit ? 'full' : 'content'}
        isScrollable={isScrollable || isBlocked}
        header={
          <StackHeader
            title={title}
            subtitle={subtitle}
            onBack={navigation.goBack}
            actions={!isBlocked && <RecordingControls recorder={recorder} />}
          />
        }
        actionBar={!isBlocked && <ActionBar>{actions}</ActionBar>}
      >
        <MatGate>{children}</MatGate>
      </ScreenLayout>
      {exit.isAsking && <LeaveSessionSheet recorder={recorder} exit={exit} texts={leaveTexts} />}
    </>
  );
}
