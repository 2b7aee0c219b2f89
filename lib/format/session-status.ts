import type { Session } from '@/lib/records';

export const SESSION_STATUS_LABELS: Record<Session['status'], string> = {
  in_progress: 'In progress',
  completed: 'Completed',
  abandoned: 'Abandoned',
};
