import type { StackScreenProps } from '@/app/routes';
import { SessionEmails } from '@/components/report-export/session-emails';
import { ReportActionBar } from '@/components/results/report-action-bar';
import { ReportContent } from '@/components/results/report-content';
import {
  ActionButton,
  ErrorView,
  LoadingRows,
  MessageView,
  ScreenLayout,
  StackHeader,
} from '@/components/ui';
import { useReportDetail } from '@/hooks/results/use-report-detail';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { useIsOwner } from '@/hooks/use-is-owner';
import { useLayout } from '@/hooks/use-layout';
import { formatDate } from '@/lib/format/dates';
import { formatSessionSubtitle } from '@/lib/format/session-subtitle';
import { hasReport } from '@/lib/report/smart-report';

export function SmartReportScreen({ navigation, route }: StackScreenProps<'SmartReport'>) {
  const { sessionId } = route.params;
  const { data: detail, isError, refetch } = useReportDetail(sessionId);
  const isOwner = useIsOwner(detail?.session);
  const isSplit = useLayout() === 'split';
  useCloseWithToast(detail === null, 'caution', 'This session is no longer available.');

  // Replaces this screen when the result is not below it, so that deleting or moving the session
  // there never returns to its report.
  const openResult = () => navigation.popTo('SessionResult', { sessionId });

  function renderContent() {
    if (isError) return <ErrorView title="The report didn’t load" onRetry={() => void refetch()} />;
    if (!detail) return <LoadingRows rowCount={3} rowHeight={180} />;
    if (hasReport(detail.session)) return <ReportContent source={detail} />;
    return (
      <MessageView
        icon="document-text-outline"
        title="No report for this session"
        message="A report is written when a Smart session is finished."
        action={{ label: 'Open trials', onPress: openResult }}
      />
    );
  }

  return (
    <ScreenLayout
      width={isSplit ? 'full' : 'content'}
      actionBar={detail && hasReport(detail.session) && <ReportActionBar detail={detail} />}
      header={
        <StackHeader
          title="Smart report"
          subtitle={
            detail
              ? formatSessionSubtitle(
                  detail.athlete.name,
                  formatDate(detail.session.startedAt),
                  isOwner,
                )
              : undefined
          }
          onBack={navigation.goBack}
          actions={<ActionButton variant="text" icon="list" label="Trials" onPress={openResult} />}
        />
      }
    >
      {detail && <SessionEmails sessionId={sessionId} hidesAccepted />}
      {renderContent()}
    </ScreenLayout>
  );
}
