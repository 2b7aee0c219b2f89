import { MeasureRow, Panel } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { SessionDetail } from '@/lib/database/sessions';
import { formatSessionDuration } from '@/lib/format/duration';
import { isCountedTrial } from '@/lib/metrics/trials';

type SessionStripProps = Pick<SessionDetail, 'session' | 'trials'>;

export function SessionStrip({ session, trials }: SessionStripProps) {
  const { formatBodyMeasure } = useFormatter();
  return (
    <Panel isPadded={false}>
      <MeasureRow
        measures={[
          { label: 'Valid trials', value: String(trials.filter(isCountedTrial).length) },
          { label: 'Duration', ...formatSessionDuration(session) },
          { label: 'Body mass', value: formatBodyMeasure(session.massKgAtTest), unit: 'kg' },
        ]}
      />
    </Panel>
  );
}
