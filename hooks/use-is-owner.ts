import { useDatabase } from '@/context/database-context';

/** False for a record that a colleague shared, which is read-only. */
export function useIsOwner(record: { ownerId: string } | null | undefined): boolean {
  return record?.ownerId === useDatabase().assessorId;
}
