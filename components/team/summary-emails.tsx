import { useState } from 'react';

import { EmailList } from '@/components/report-export/email-list';
import { BottomSheet, Notice } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ListedEmail } from '@/lib/database/report-emails';
import type { TeamTestSummary } from '@/lib/database/team-test-summary';
import { formatList } from '@/lib/format/text';
import { formatEmailCounts, listNamesWithoutAddress } from '@/lib/team/report-recipients';

/** The state of a Smart team test's e-mails, and the athletes who cannot receive one. */
export function SummaryEmails({ summary }: { summary: TeamTestSummary }) {
  const [isListVisible, setIsListVisible] = useState(false);
  const { emails } = summary;
  const names = listNamesWithoutAddress(summary);

  return (
    <>
      {emails.length > 0 && (
        <Notice
          tone={getEmailsTone(emails)}
          icon="mail"
          message={formatEmailCounts(emails)}
          action={{ label: 'Details', onPress: () => setIsListVisible(true) }}
        />
      )}
      {names.length > 0 && (
        <Notice
          tone="caution"
          title={`No e-mail address for ${formatList(names)}`}
          message="Add it to the athlete’s profile, or open the report and send it from there."
        />
      )}
      <BottomSheet
        isVisible={isListVisible && emails.length > 0}
        title="E-mails"
        onClose={() => setIsListVisible(false)}
      >
        <EmailList emails={emails} showsAthlete />
      </BottomSheet>
    </>
  );
}

function getEmailsTone(emails: ListedEmail[]): Tone {
  if (emails.some(({ status }) => status === 'failed')) return 'critical';
  return emails.every(({ status }) => status === 'accepted') ? 'positive' : 'secondary';
}
