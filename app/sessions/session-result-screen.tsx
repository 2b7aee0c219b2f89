import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { StackScreenProps } from '@/app/routes';
import { ExportButton } from '@/components/export/export-button';
import { ExportPdfButton } from '@/components/report-export/export-pdf-button';
import { ProtocolBadge } from '@/components/results/protocol-badge';
import { SessionContent } from '@/components/results/session-content';
import { SessionDialog, type SessionDialogName } from '@/components/results/session-dialog';
import {
  ActionBar,
  ActionButton,
  ErrorView,
  LoadingRows,
  ScreenLayout,
  StackHeader,
} from '@/components/ui';
import { useSessionDetail } from '@/hooks/results/use-session-detail';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { useIsOwner } from '@/hooks/use-is-owner';
import { useLayout } from '@/hooks/use-layout';
import { formatDateTime } from '@/lib/format/dates';
import { formatSessionSubtitle } from '@/lib/format/session-subtitle';
import { hasReport } from '@/lib/report/smart-report';

export function SessionResultScreen({ navigation, route }: StackScreenProps<'SessionResult'>) {
  const { sessionId } = route.params;
  const { data: detail, isError, refetch } = useSessionDetail(sessionId);
  const [dialogName, setDialogName] = useState<SessionDialogName | null>(null);
  const isOwner = useIsOwner(detail?.session);
  const isSplit = useLayout() === 'split';
  const canOpenReport = detail ? hasReport(detail.session) : false;
  const canExport = detail?.session.protocol === 'manual' && detail.trials.length > 0;
  useCloseWithToast(detail === null, 'caution', 'This session is no longer available.');

  function showMovedSession(newSessionId: string) {
    setDialogName(null);
    navigation.setParams({ sessionId: newSessionId });
  }

  function renderContent() {
    if (isError)
      return <ErrorView title="The session didn’t load" onRetry={() => void refetch()} />;
    if (!detail) return <LoadingRows rowCount={6} />;
    return <SessionContent detail={detail} onOpenDialog={setDialogName} />;
  }

  const actionBar = (isOwner || canOpenReport || canExport) && (
    <ActionBar>
      {isOwner && (
        <ActionButton
          variant="destructive"
          icon="trash-outline"
          label="Delete"
          onPress={() => setDialogName('delete')}
        />
      )}
      {canExport && <ExportPdfButton detail={detail} variant="outlined" />}
      {canOpenReport ? (
        <ActionButton
          icon="document-text-outline"
          label="Open report"
          onPress={() => navigation.navigate('SmartReport', { sessionId })}
          style={styles.mainButton}
        />
      ) : (
        <ActionButton
          icon="checkmark"
          label="Done"
          onPress={navigation.goBack}
          style={styles.mainButton}
        />
      )}
    </ActionBar>
  );

  return (
    <ScreenLayout
      width={isSplit ? 'full' : 'content'}
      isScrollable={false}
      actionBar={actionBar}
      header={
        <StackHeader
          title="Session result"
          subtitle={
            detail
              ? formatSessionSubtitle(
                  detail.athlete.name,
                  formatDateTime(detail.session.startedAt),
                  isOwner,
                )
              : undefined
          }
          onBack={navigation.goBack}
          actions={
            detail && (
              <>
                <ProtocolBadge protocol={detail.session.protocol} />
                <ExportButton
                  scope={{ kind: 'session', sessionId }}
                  subtitle={detail.athlete.name}
                />
              </>
            )
          }
        />
      }
    >
      {renderContent()}
      {detail && dialogName && (
        <SessionDialog
          name={dialogName}
          detail={detail}
          onClose={() => setDialogName(null)}
          onMoved={showMovedSession}
          onDeleted={navigation.goBack}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 4 } });
