import { EmailList } from '@/components/report-export/email-list';
import { Notice } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listSessionEmails } from '@/lib/database/report-emails';

type SessionEmailsProps = { sessionId: string; hidesAccepted?: boolean };

export function SessionEmails({ sessionId, hidesAccepted = false }: SessionEmailsProps) {
  const {
    data: emails = [],
    isError,
    refetch,
  } = useDatabaseQuery(['session-emails', sessionId], (reader) =>
    listSessionEmails(reader, [sessionId]),
  );

  if (isError) {
    return (
      <Notice
        tone="critical"
        message="The e-mails of this report didn’t load."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return (
    <EmailList emails={emails.filter(({ status }) => !hidesAccepted || status !== 'accepted')} />
  );
}
