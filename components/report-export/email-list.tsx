import { View } from 'react-native';

import { EmailRow } from '@/components/report-export/email-row';
import { Panel, Separator } from '@/components/ui';
import type { ListedEmail } from '@/lib/database/report-emails';

type EmailListProps = { emails: readonly ListedEmail[]; showsAthlete?: boolean };

/** Renders nothing without an e-mail. */
export function EmailList({ emails, showsAthlete = false }: EmailListProps) {
  if (emails.length === 0) return null;

  return (
    <Panel isPadded={false}>
      {emails.map((email, index) => (
        <View key={email.id}>
          {index > 0 && <Separator />}
          <EmailRow email={email} showsAthlete={showsAthlete} />
        </View>
      ))}
    </Panel>
  );
}
